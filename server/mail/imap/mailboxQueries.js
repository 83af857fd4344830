import { sql } from 'kysely';

export function getMailbox(db) {
  return db
    .selectFrom('mailbox')
    .select([
      'source',
      'uidValidity',
      'lastUid',
      'rescanAfter',
      'lastReadAt',
      'lastError',
    ])
    .executeTakeFirstOrThrow();
}

async function updateMailbox(db, values) {
  await db.updateTable('mailbox').set(values).execute();
}

/** Stores `position`, and that the mailbox is readable. */
export function recordRead({ db, clock }, position) {
  return updateMailbox(db, {
    ...position,
    lastReadAt: clock.now(),
    lastError: null,
    failingSince: null,
    adminsNotified: false,
  });
}

/** No mail is unread, so a rescan need go back no further than a margin for clock differences. */
export function recordCaughtUp(services) {
  return recordRead(services, {
    rescanAfter: sql`greatest(rescan_after, ${services.clock.now()}::timestamptz - interval '1 day')`,
  });
}

export function recordReadFailure({ db, clock }, lastError) {
  return updateMailbox(db, {
    lastError,
    failingSince: sql`coalesce(failing_since, ${clock.now()})`,
  });
}

/** Resolves to the mailbox once for each outage that began before `cutoff`. */
export function claimOutageNotice(db, cutoff) {
  return db
    .updateTable('mailbox')
    .set({ adminsNotified: true })
    .where('adminsNotified', '=', false)
    .where('failingSince', '<=', cutoff)
    .returning('lastError')
    .executeTakeFirst();
}
