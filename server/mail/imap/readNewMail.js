import { DAY_MS, MINUTE_MS, addDuration } from '@kelpie/rules/dates/duration';
import { receiveMail } from '../inbound/receiveMail.js';
import { getMailbox, recordCaughtUp, recordRead } from './mailboxQueries.js';

const DOWNLOAD_CHUNK_BYTES = 1024 * 1024;

async function searchUids(client, query) {
  const uids = await client.search(query, { uid: true });
  if (!uids) {
    throw new Error('IMAP SEARCH failed');
  }
  return uids.toSorted((left, right) => left - right);
}

async function receiveByUid(services, client, uid) {
  const { content } = await client.download(String(uid), undefined, {
    uid: true,
    chunkSize: DOWNLOAD_CHUNK_BYTES,
  });
  if (content) {
    await receiveMail(services, content);
    return;
  }
  // A closed connection gives no content either, so only a search proves a deletion.
  const remainingUids = await searchUids(client, { uid: String(uid) });
  if (remainingUids.includes(uid)) {
    throw new Error(`IMAP returned no content for UID ${uid}`);
  }
}

/** `[{ uid, arrivedAt }]` for the mail that arrived after `instant`. */
async function listArrivalsAfter(client, instant) {
  // SEARCH SINCE compares whole days, in the mail server's time zone.
  const uids = await searchUids(client, {
    since: addDuration(instant, -DAY_MS),
  });
  if (uids.length === 0) {
    return [];
  }
  const mails = await client.fetchAll(
    `${uids[0]}:${uids.at(-1)}`,
    { internalDate: true },
    { uid: true },
  );
  return mails
    .map(({ uid, internalDate }) => ({
      uid,
      arrivedAt: new Date(internalDate).toISOString(),
    }))
    .filter(({ arrivedAt }) => arrivedAt > instant);
}

/** The instant that separates the mail up to `lastUid` from later mail, on the mail server's clock. */
async function getEndOfExistingMail(client, lastUid, now) {
  const minuteAgo = addDuration(now, -MINUTE_MS);
  const arrivals = await listArrivalsAfter(client, minuteAgo);
  return arrivals.findLast(({ uid }) => uid <= lastUid)?.arrivedAt ?? minuteAgo;
}

/**
 * Makes the stored position valid for the open mailbox. The first connection
 * starts from now. When the stored UIDs mean nothing any more, recent mail is
 * read again by date, and the pipeline drops what it already has.
 */
export async function restorePosition(services, client, source) {
  const stored = await getMailbox(services.db);
  const uidValidity = Number(client.mailbox.uidValidity);
  if (stored.source === source && stored.uidValidity === uidValidity) {
    return;
  }

  const position = { source, uidValidity, lastUid: client.mailbox.uidNext - 1 };
  if (stored.source) {
    for (const { uid } of await listArrivalsAfter(client, stored.rescanAfter)) {
      await receiveByUid(services, client, uid);
    }
  } else {
    const now = services.clock.now();
    position.rescanAfter = await getEndOfExistingMail(
      client,
      position.lastUid,
      now,
    );
  }
  await recordRead(services, position);
}

/** The position advances only after a mail is committed, so a crash repeats a mail and never skips one. */
export async function readNewMail(services, client) {
  const { lastUid } = await getMailbox(services.db);
  // Some servers reveal new mail only in answer to NOOP or IDLE.
  await client.noop();
  const uids = await searchUids(client, { uid: `${lastUid + 1}:*` });

  // The range N:* includes the newest mail even when its UID is below N.
  for (const uid of uids.filter(candidate => candidate > lastUid)) {
    await receiveByUid(services, client, uid);
    await recordRead(services, { lastUid: uid });
  }
  await recordCaughtUp(services);
}
