import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { stopProcess } from '../../support/childProcess.js';
import { connectPush } from '../../support/pushSocket.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });

const otherServer = await startServerProcess(server.variables);

after(async () => {
  await stopProcess(otherServer, 'SIGKILL');
  await server.close();
});

test('a notification reaches a socket on another server process', async () => {
  const technician = await server.createUser();
  const phone = await connectPush(otherServer, technician);

  const ticket = await createTicket(admin, { assigneeId: technician.id });

  const { title } = await phone.waitForNotification(ticket);
  assert.equal(title, `#${ticket.number} is assigned to you`);
});

test('a nudge reaches a socket on another server process', async () => {
  const technician = await server.createUser();
  const phone = await connectPush(otherServer, technician);

  const ticket = await createTicket(admin, { assigneeId: technician.id });

  assert.deepEqual(await phone.waitForNudge(ticket), {
    type: 'nudge',
    ticketIds: [ticket.id],
  });
});

test('signing out closes a socket on another server process', async () => {
  const technician = await server.createUser();
  const phone = await connectPush(otherServer, technician);

  await technician.post('/auth/logout');

  await phone.closed;
  await assert.rejects(connectPush(otherServer, technician), /401/);
});
