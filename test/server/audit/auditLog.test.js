import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { recordAuditEvent } from '../../../server/audit/auditQueries.js';
import {
  createAccount,
  sendWrongPasswords,
  signIn,
} from '../../support/authFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin', name: 'Test Admin' });
beforeEach(() => server.db.deleteFrom('auditEvents').execute());
after(() => server.close());

async function listEntries(search = '') {
  const { items } = await admin.get(`/audit-events${search}`);
  return items.map(({ actorName, summary }) => [actorName, summary]);
}

test('the log has failed and successful sign-ins, newest first', async () => {
  const account = await createAccount(server);

  await sendWrongPasswords(server, account, 1);
  await signIn(server, account, 'Pixel 9');

  assert.deepEqual(await listEntries(), [
    ['Test User', 'Signed in on Pixel 9'],
    [null, 'Refused a wrong password for Test User'],
  ]);
});

test('the log has only the account fields that changed', async () => {
  const user = await server.createUser();

  await admin.patch(`/users/${user.id}`, { name: user.name, active: false });

  assert.deepEqual(await listEntries(), [['Test Admin', 'Disabled Test User']]);
});

test('the log has a change of bank details', async () => {
  await admin.patch('/business', {
    bankBsb: '062-000',
    bankAccountNumber: '1234 5678',
  });

  assert.deepEqual(await listEntries(), [
    ['Test Admin', 'Changed the business’s BSB and bank account number'],
  ]);
});

test('the log can be filtered by category', async () => {
  const ticket = await createTicket(admin);
  await admin.post('/tickets/delete', { ids: [ticket.id] });
  await admin.patch('/business', { name: 'Pipes & Wires' });

  assert.deepEqual(await listEntries('?category=deletion'), [
    ['Test Admin', `Deleted #${ticket.number}`],
  ]);
});

test('the second page starts after the 50 newest entries', async () => {
  const context = { db: server.db, now: server.clock.now() };
  for (let index = 0; index < 51; index += 1) {
    await recordAuditEvent(context, 'money', `Entry ${index}`);
  }

  const { nextCursor } = await admin.get('/audit-events');

  assert.deepEqual(await listEntries(`?cursor=${nextCursor}`), [
    [null, 'Entry 0'],
  ]);
});
