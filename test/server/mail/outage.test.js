import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import {
  recordCaughtUp,
  recordReadFailure,
} from '../../../server/mail/imap/mailboxQueries.js';
import { notifyMailboxOutage } from '../../../server/mail/imap/notifyMailboxOutage.js';
import { listNotifications } from '../../support/mailFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const REASON = 'The mail server couldn’t be reached.';

const server = await startTestServer();
let admin;
beforeEach(async () => {
  admin = await server.createUser({ role: 'admin' });
  await recordCaughtUp(server);
});
after(() => server.close());

/** Resolves to the bodies of the admin's notices after `minutes` more of failure. */
async function failForMinutes(minutes) {
  await recordReadFailure(server, REASON);
  server.clock.advance(minutes * MINUTE_MS);
  await notifyMailboxOutage({
    ...server.services,
    settings: { imapUrl: 'imaps://imap.invalid' },
  });
  const notices = await listNotifications(server, admin, { type: 'mailbox' });
  return notices.map(notice => notice.body);
}

test('admins are notified once, when the mailbox has been unreadable for 15 minutes', async () => {
  assert.deepEqual(await failForMinutes(14), []);
  assert.deepEqual(await failForMinutes(1), [REASON]);
  assert.deepEqual(await failForMinutes(30), [REASON]);
});

test('a successful read restarts the 15 minutes', async () => {
  await failForMinutes(14);
  await recordCaughtUp(server);
  assert.deepEqual(await failForMinutes(14), []);
});

test('a second outage notifies again', async () => {
  await failForMinutes(15);
  await recordCaughtUp(server);
  assert.deepEqual(await failForMinutes(15), [REASON, REASON]);
});
