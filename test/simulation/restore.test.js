import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { queueAttachment } from '../../src/Controller/Files/uploads';
import { selectOutboxItems } from '../../src/Redux/outboxSelectors';
import { buildPickedFile } from '../support/memoryServices';
import { queueNote } from '../support/queueNote';
import { createTicket } from '../support/ticketFixtures';
import { expectEqualToServer } from './support/expectEqualToServer';
import { SimulatedPhone } from './support/SimulatedPhone';

const { createAccount, startRestoredServer, startTestServer } =
  global.serverSupport;

describe('a phone that was ahead of a restored backup', () => {
  let originalServer, restoredServer, admin, phone, ticket, wasSignedOut;

  beforeAll(async () => {
    originalServer = await startTestServer();
    const account = await createAccount(originalServer);
    ticket = await createTicket(account);
    phone = new SimulatedPhone(originalServer, account);
    await phone.restartApp();
    await phone.signIn();
    await phone.dispatch(queueNote(ticket, 'In the backup'));
    await phone.dispatch(
      queueAttachment(ticket.id, buildPickedFile('backed-up.txt')),
    );
    await phone.sync();

    restoredServer = await startRestoredServer(originalServer);
    admin = await restoredServer.createUser({ role: 'admin' });

    // After a restart, the first request rotates the refresh token.
    await phone.restartApp();
    const laterTicket = await createTicket(account, { subject: 'Leaking tap' });
    await phone.dispatch(queueNote(ticket, 'Sent after the backup'));
    await phone.sync();
    await phone.dispatch(queueNote(ticket, 'Unsent'));
    await phone.dispatch(queueNote(laterTicket, 'Washer replaced'));
    await phone.dispatch(
      queueAttachment(ticket.id, buildPickedFile('unsent.txt')),
    );

    phone.network.server = restoredServer;
    await phone.sync();
    wasSignedOut = !phone.isSignedIn;
    await phone.signIn();
    await phone.sync();
  });

  afterAll(() =>
    Promise.all([originalServer.close(), restoredServer?.close()]),
  );

  test('must sign in again, as the backup lacks its refresh token', () => {
    expect(wasSignedOut).toBe(true);
  });

  test('ends equal to the restored server', () =>
    expectEqualToServer(phone, admin));

  test('adds its unsent note to those in the backup', async () => {
    const { notes } = await admin.get(`/tickets/${ticket.id}`);
    expect(notes.map(note => note.body)).toEqual(['In the backup', 'Unsent']);
  });

  test('adds its unsent file to those in the backup', async () => {
    const { attachments } = await admin.get(`/tickets/${ticket.id}`);
    const contents = await Promise.all(
      attachments.map(({ id }) =>
        admin.get(`/tickets/${ticket.id}/attachments/${id}`),
      ),
    );
    expect(contents.map(String)).toEqual(['backed-up.txt', 'unsent.txt']);
  });

  test('keeps work on a ticket that the backup lacks, as needing attention', () => {
    expect(selectOutboxItems(phone.state)).toMatchObject([
      {
        state: 'failed',
        ticketSubject: 'Leaking tap',
        body: { body: 'Washer replaced' },
      },
    ]);
  });
});
