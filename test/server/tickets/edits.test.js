import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  issueInvoice,
  recordCash,
  setUpBusiness,
} from '../../support/billingFixtures.js';
import { listNotifications } from '../../support/mailFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket, moveTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser();
const colleague = await server.createUser();
await setUpBusiness(admin);

const VISIT = {
  scheduledStart: '2027-03-01T09:00:00+11:00',
  scheduledEnd: '2027-03-01T10:00:00+11:00',
};

const createOwnTicket = () =>
  createTicket(technician, { assigneeId: technician.id });
const editTicket = (user, ticket, edit) =>
  user.request('PATCH', `/tickets/${ticket.id}`, edit);

test('assigning a new ticket opens it', async () => {
  const { body } = await editTicket(admin, await createTicket(admin), {
    assigneeId: technician.id,
  });

  assert.equal(body.status, 'open');
});

test('booking an open ticket schedules it', async () => {
  const { body } = await editTicket(technician, await createOwnTicket(), VISIT);

  assert.equal(body.status, 'scheduled');
  assert.equal(body.scheduledStart, '2027-02-28T22:00:00.000Z');
});

test('cancelling the visit returns the ticket to open', async () => {
  const ticket = await createOwnTicket();
  await editTicket(technician, ticket, VISIT);

  const { body } = await editTicket(technician, ticket, {
    scheduledStart: null,
  });

  assert.equal(body.status, 'open');
  assert.equal(body.scheduledEnd, null);
});

const REFUSED_EDITS = {
  invalid_booking: { ...VISIT, scheduledEnd: VISIT.scheduledStart },
  booking_required: { status: 'scheduled', fromStatus: 'open' },
  invalid_status_move: { status: 'closed', fromStatus: 'open' },
  invalid_input: { status: 'resolved' },
};

for (const [code, edit] of Object.entries(REFUSED_EDITS)) {
  test(`an edit that is refused as ${code} changes nothing`, async () => {
    const ticket = await createOwnTicket();

    const { body } = await editTicket(technician, ticket, {
      ...edit,
      priority: 'high',
    });

    assert.equal(body.code, code);
    assert.deepEqual(await admin.get(`/tickets/${ticket.id}`), ticket);
  });
}

test('a resolved job with no invoice can be closed', async () => {
  const ticket = await moveTicket(
    technician,
    await createOwnTicket(),
    'resolved',
    'closed',
  );

  assert.equal(ticket.status, 'closed');
});

test('a resolved job cannot be closed while money is owed', async () => {
  const ticket = await moveTicket(
    technician,
    await createOwnTicket(),
    'resolved',
  );
  await issueInvoice(technician, ticket);

  const { body } = await editTicket(technician, ticket, {
    status: 'closed',
    fromStatus: 'resolved',
  });

  assert.equal(body.message, 'This ticket closes when its invoices are paid');
});

test('a status edit from a stale status is a conflict', async () => {
  const ticket = await moveTicket(
    admin,
    await createOwnTicket(),
    'awaiting_customer',
  );

  const { status, body } = await editTicket(technician, ticket, {
    status: 'resolved',
    fromStatus: 'open',
  });

  assert.equal(status, 409);
  assert.equal(body.message, 'Updated by another user');
});

test('a stale status edit succeeds if the ticket already has the requested status', async () => {
  const ticket = await moveTicket(admin, await createOwnTicket(), 'resolved');

  const { status } = await editTicket(technician, ticket, {
    status: 'resolved',
    fromStatus: 'open',
  });

  assert.equal(status, 200);
});

test('the last edit to arrive wins, field by field', async () => {
  const ticket = await createOwnTicket();
  await editTicket(admin, ticket, {
    priority: 'urgent',
    subject: 'Burst pipe',
  });

  const { body } = await editTicket(technician, ticket, { priority: 'low' });

  assert.deepEqual([body.priority, body.subject], ['low', 'Burst pipe']);
});

test('the second of two takers gets a bare 409', async () => {
  const ticket = await createTicket(admin);

  const responses = await Promise.all(
    [technician, colleague].map(user =>
      editTicket(user, ticket, { assigneeId: user.id, fromAssigneeId: null }),
    ),
  );

  const [accepted, refused] = responses.sort(
    (left, right) => left.status - right.status,
  );
  assert.deepEqual([accepted.status, refused.status], [200, 409]);
  assert.deepEqual(refused.body, {
    code: 'edit_conflict',
    message: 'Updated by another user',
  });
});

test('a technician cannot give an unassigned ticket to a colleague', async () => {
  const { status } = await editTicket(technician, await createTicket(admin), {
    assigneeId: colleague.id,
  });

  assert.equal(status, 403);
});

test('a technician who passes a ticket on can no longer see it', async () => {
  const path = `/tickets/${(await createOwnTicket()).id}`;

  await technician.patch(path, { assigneeId: colleague.id });

  assert.equal((await technician.request('GET', path)).status, 404);
});

test('a disabled user cannot be assigned', async () => {
  const disabledUser = await server.createUser({ active: false });

  const { body } = await editTicket(admin, await createTicket(admin), {
    assigneeId: disabledUser.id,
  });

  assert.equal(body.code, 'invalid_assignee');
});

test('an edit cannot set deleted, number or duplicateOfId', async () => {
  const ticket = await createOwnTicket();
  const other = await createOwnTicket();

  await editTicket(technician, ticket, {
    deleted: true,
    number: 9999,
    duplicateOfId: other.id,
  });

  assert.deepEqual(await admin.get(`/tickets/${ticket.id}`), ticket);
});

test('the timeline records who made each change, and no actor for an automatic move', async () => {
  const ticket = await createTicket(admin);
  await editTicket(admin, ticket, { assigneeId: technician.id });
  await editTicket(technician, ticket, { ...VISIT, priority: 'high' });

  const { events } = await admin.get(`/tickets/${ticket.id}`);

  assert.deepEqual(
    events.map(({ actorId, field, toValue }) => [actorId, field, toValue]),
    [
      [admin.id, 'assigneeId', technician.id],
      [null, 'status', 'open'],
      [
        technician.id,
        'booking',
        '2027-02-28T22:00:00.000Z/2027-02-28T23:00:00.000Z',
      ],
      [technician.id, 'priority', 'high'],
      [null, 'status', 'scheduled'],
    ],
  );
});

test('resolving a paid ticket records that choice, then the automatic close', async () => {
  const ticket = await createOwnTicket();
  const invoice = await issueInvoice(technician, ticket);
  await recordCash(technician, ticket, invoice.totalCents);

  await moveTicket(technician, ticket, 'resolved');

  const { events } = await admin.get(`/tickets/${ticket.id}`);
  assert.deepEqual(
    events.map(({ actorId, toValue }) => [actorId, toValue]),
    [
      [technician.id, 'resolved'],
      [null, 'closed'],
    ],
  );
});

test('a booking by someone else notifies the assignee', async () => {
  const ticket = await createOwnTicket();

  await editTicket(admin, ticket, VISIT);

  const notifications = await listNotifications(server, technician, {
    ticketId: ticket.id,
  });
  assert.deepEqual(
    notifications.map(({ title }) => title),
    [`A visit is booked for #${ticket.number}`],
  );
});

test('nobody is notified of their own actions', async () => {
  const ticket = await createTicket(technician);
  await editTicket(technician, ticket, { assigneeId: technician.id });
  await editTicket(technician, ticket, VISIT);

  assert.deepEqual(
    await listNotifications(server, technician, { ticketId: ticket.id }),
    [],
  );
});
