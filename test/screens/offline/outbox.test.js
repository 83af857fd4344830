import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import { queueAttachment } from '../../../src/Controller/Files/uploads';
import {
  discardItem,
  retryItems,
} from '../../../src/Controller/Outbox/failedItems';
import { changeStatus } from '../../../src/Controller/Tickets/ticketEdits';
import { queueNewTicket } from '../../../src/Controller/Tickets/ticketForms';
import { generateId } from '../../../src/Core/generateId';
import { selectOutboxItems } from '../../../src/Redux/outboxSelectors';
import { selectTicket } from '../../../src/Redux/ticketSelectors';
import { buildErrorResponse } from '../../support/faultyResponses';
import { buildPickedFile } from '../../support/memoryServices';
import { queueNote } from '../../support/queueNote';
import { startSignedInPhone } from '../support/signedInPhone';

let db, ticket, phone;

const listItems = () => selectOutboxItems(phone.state);
const getShownTicket = () => selectTicket(phone.state, ticket.id);
const runRetries = () => jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

/** Answers `status` to each request whose body contains `text`. */
function failRequests(text, status) {
  phone.httpAdapter.mockImplementation(async config =>
    config.data?.includes(text)
      ? buildErrorResponse(status)
      : phone.server.httpAdapter(config),
  );
}

beforeEach(async () => {
  ({ db, ticket, phone } = await startSignedInPhone());
});

afterEach(() => phone.app.stop());

test.each([408, 429, 503])(
  'retries a %i until the server recovers',
  async status => {
    failRequests('Gate code', status);
    await phone.dispatch(queueNote(ticket, 'Gate code'));
    await runRetries();
    expect(listItems()).toMatchObject([{ state: 'waiting' }]);

    phone.httpAdapter.mockImplementation(phone.server.httpAdapter);
    await runRetries();
    expect(ticket.notes).toMatchObject([{ body: 'Gate code' }]);
  },
);

test('still pulls while the server delays an item', async () => {
  failRequests('Gate code', 429);
  db.updateTicket(ticket, { subject: 'Leaking tap' });
  await phone.dispatch(queueNote(ticket, 'Gate code'));
  expect(getShownTicket().subject).toBe('Leaking tap');
});

test('moves on from an item whose 500 keeps repeating', async () => {
  failRequests('First', 500);
  await phone.dispatch(queueNote(ticket, 'First'));
  await phone.dispatch(queueNote(ticket, 'Second'));
  expect(ticket.notes).toEqual([]);

  await runRetries();
  expect(ticket.notes).toMatchObject([{ body: 'Second' }]);
  expect(listItems()).toMatchObject([
    { state: 'failed', body: { body: 'First' } },
  ]);
});

test('doesn’t count a refresh’s 500 against an item', async () => {
  db.usersByAccessToken.clear();
  failRequests('refreshToken', 500);
  await phone.dispatch(queueNote(ticket, 'Gate code'));
  await runRetries();
  expect(listItems()).toMatchObject([{ state: 'waiting' }]);
});

describe('two status changes that conflict with another user’s', () => {
  beforeEach(async () => {
    await phone.setConnected(false);
    await phone.dispatch(changeStatus(getShownTicket(), 'in_progress'));
    await phone.dispatch(changeStatus(getShownTicket(), 'resolved'));
    db.updateTicket(ticket, {
      status: 'scheduled',
      scheduledStart: ticket.createdAt,
    });
    await phone.setConnected(true);
  });

  test('give way to the server’s status', () => {
    expect(getShownTicket().status).toBe('scheduled');
  });

  test('are both accepted when retried together', async () => {
    await phone.dispatch(retryItems(listItems()));
    expect(ticket.status).toBe('resolved');
    expect(listItems()).toEqual([]);
  });
});

describe('the note and file of a refused new ticket', () => {
  beforeEach(async () => {
    const newTicket = {
      id: generateId(),
      subject: 'Leaking tap',
      customer: { name: 'Corner Cafe', email: 'cafe@customer.example' },
    };
    failRequests('Leaking tap', 422);
    await phone.dispatch(queueNewTicket(newTicket));
    await phone.dispatch(queueNote(newTicket, 'Bring a washer'));
    await phone.dispatch(
      queueAttachment(newTicket.id, buildPickedFile('plan.txt')),
    );
    phone.httpAdapter.mockImplementation(phone.server.httpAdapter);
  });

  test('fail with it', () => {
    expect(listItems().map(item => item.error.code)).toEqual([
      'injected',
      'ticket_not_created',
      'ticket_not_created',
    ]);
  });

  test.each([0, 1, 2])(
    'are sent with it when item %i is retried',
    async index => {
      await phone.dispatch(retryItems([listItems()[index]]));
      expect(db.tickets.at(-1)).toMatchObject({
        notes: [{ body: 'Bring a washer' }],
        attachments: [{ fileName: 'plan.txt' }],
      });
    },
  );

  test('are discarded with it', async () => {
    await phone.dispatch(discardItem(listItems()[0]));
    expect(listItems()).toEqual([]);
    expect(await phone.services.files.listFiles('work')).toEqual([]);
  });
});
