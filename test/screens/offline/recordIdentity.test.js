import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { synchronize } from '../../../src/Controller/Sync/synchronize';
import { selectTicket } from '../../../src/Redux/ticketSelectors';
import { queueNote } from '../../support/queueNote';
import { startSignedInPhone } from '../support/signedInPhone';

let db, ticket, phone;

beforeEach(async () => {
  ({ db, ticket, phone } = await startSignedInPhone());
});

afterEach(() => phone.app.stop());

test('keeps the identity of unchanged records when a sync replaces their ticket', async () => {
  await phone.dispatch(queueNote(ticket, 'Valve ordered'));
  await phone.dispatch(synchronize());
  const oldTicket = selectTicket(phone.state, ticket.id);

  db.updateTicket(ticket, { subject: 'Leaking tap' });
  await phone.dispatch(synchronize());

  const newTicket = selectTicket(phone.state, ticket.id);
  expect(newTicket).toMatchObject({
    subject: 'Leaking tap',
    notes: [{ body: 'Valve ordered' }],
  });
  expect(newTicket.notes).toBe(oldTicket.notes);
  expect(newTicket.customer).toBe(oldTicket.customer);
});
