import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { createTicket } from '../../support/fixtures.js';
import { connectPush } from '../../support/pushSocket.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const admin = await server.createUser({ role: 'admin' });

const child = fork(new URL('./serverProcess.js', import.meta.url));
child.send(server.settings);
const [url] = await once(child, 'message');
const otherServer = { url };

after(async () => {
  child.disconnect();
  await once(child, 'exit');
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
