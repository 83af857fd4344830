import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { routes } from '../../../server/features.js';
import { createTicket } from '../../support/ticketFixtures.js';
import { logTime } from '../../support/timeFixtures.js';
import {
  accessTable,
  getRouteName,
  prepareRequest,
  sendRequest,
} from './accessTable.js';
import { startAccessServer } from './startAccessServer.js';

const QUEUED_WORK_ROUTES = [
  'POST /tickets/:id/notes',
  'PUT /tickets/:id/attachments/:attachmentId',
  'POST /tickets/:id/time-entries',
  'PATCH /tickets/:id/time-entries/:entryId',
  'POST /tickets/:id/parts',
  'DELETE /tickets/:id/parts/:partId',
  'POST /tickets/:id/payments',
];
const CLIENT_ID_ROUTES = [
  'POST /users',
  'POST /saved-replies',
  'POST /time-entries',
  'POST /tickets',
  'POST /tickets/:id/messages',
  'POST /tickets/:id/notes',
  'POST /tickets/:id/time-entries',
  'POST /tickets/:id/parts',
  'POST /tickets/:id/quotes',
  'POST /tickets/:id/invoices',
  'POST /tickets/:id/invoices/:invoiceId/adjustment-notes',
  'POST /tickets/:id/payments',
  'POST /tickets/:id/payments/:paymentId/refunds',
];
const FORGED_ID = randomUUID();
const FORGED_INSTANT = '2001-02-03T04:05:06.000Z';
const FORGED_FIELDS = {
  ticketId: FORGED_ID,
  userId: FORGED_ID,
  authorId: FORGED_ID,
  recordedBy: FORGED_ID,
  sentBy: FORGED_ID,
  issuedBy: FORGED_ID,
  approvedBy: FORGED_ID,
  mergedIntoId: FORGED_ID,
  duplicateOfId: FORGED_ID,
  number: FORGED_ID,
  processorRef: FORGED_ID,
  createdAt: FORGED_INSTANT,
  reversedAt: FORGED_INSTANT,
};

const { server, callers } = await startAccessServer();
const { admin, assignee, otherTechnician } = callers;
after(() => server.close());

const getRow = routeName => accessTable.find(row => row.route === routeName);
const listRows = pattern => accessTable.filter(row => pattern.test(row.route));
const ticketRows = listRows(/ \/(tickets|payments)\/:id/);
// A PUT creates the record that its last id names.
const nestedRows = listRows(/^(?!PUT)\w+ \/tickets\/:id\/.+\/:/);
const jsonWriteRows = routes
  .filter(({ schema }) => schema?.body)
  .map(route => getRow(getRouteName(route)))
  // This route refuses every unknown field.
  .filter(row => row.route !== 'PATCH /notifications/toggles');

const prepareRow = (row, actors) =>
  prepareRequest(row, { ...callers, server, caller: admin, ...actors });

const reassignToAdmin = ticket =>
  admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });

/** Queued work is still accepted, and every other request is a 404. */
function assertTicketHidden(response, row, ticket) {
  const isQueuedWork = QUEUED_WORK_ROUTES.includes(row.route);
  assert.equal(response.status, isQueuedWork ? 200 : 404);

  const text = JSON.stringify(response.body);
  for (const value of [ticket.subject, ticket.customerId, ticket.siteAddress]) {
    assert.equal(text.includes(value), false, `The response holds ${value}`);
  }
}

for (const row of ticketRows) {
  test(`${row.route} hides a deleted ticket from an admin`, async () => {
    const { ticket, ...request } = await prepareRow(row, { assignee: admin });
    await admin.post('/tickets/delete', {
      ids: [ticket.id, request.params.id],
    });

    assertTicketHidden(await sendRequest(admin, row, request), row, ticket);
  });
}

for (const row of ticketRows.filter(
  ({ expected }) => expected.assignee === 200,
)) {
  test(`${row.route} hides a ticket from its former assignee`, async () => {
    const { ticket, ...request } = await prepareRow(row);
    await reassignToAdmin(ticket);

    assertTicketHidden(await sendRequest(assignee, row, request), row, ticket);
  });
}

for (const row of nestedRows) {
  test(`${row.route} refuses an id from another ticket`, async () => {
    const request = await prepareRow(row);
    const { id } = await createTicket(admin);

    const { status } = await sendRequest(admin, row, {
      ...request,
      params: { ...request.params, id },
    });

    assert.equal(status, 404);
  });
}

for (const routeName of CLIENT_ID_ROUTES) {
  test(`${routeName} refuses the id of an existing record`, async () => {
    const row = getRow(routeName);
    const id = randomUUID();
    async function createRecord() {
      const request = await prepareRow(row);
      const body = { ...request.body, id };
      return (await sendRequest(admin, row, { ...request, body })).body;
    }

    assert.equal((await createRecord()).id, id);
    assert.equal((await createRecord()).code, 'already_exists');
  });
}

for (const row of jsonWriteRows) {
  test(`${row.route} ignores fields that the server sets`, async () => {
    const request = await prepareRow(row);
    const body = { ...FORGED_FIELDS, ...request.body };

    const response = await sendRequest(admin, row, { ...request, body });

    assert.equal(response.status, row.expected.admin);
    assert.doesNotMatch(
      JSON.stringify(response.body),
      new RegExp(`${FORGED_ID}|${FORGED_INSTANT}`),
    );
  });
}

test('a colleague’s time entry on a hidden ticket answers 404', async () => {
  const ticket = await createTicket(admin, { assigneeId: assignee.id });
  await reassignToAdmin(ticket);
  const entry = await logTime(admin, ticket);

  const { status } = await assignee.request(
    'PATCH',
    `/tickets/${ticket.id}/time-entries/${entry.id}`,
    { billable: false },
  );

  assert.equal(status, 404);
});

test('repeating another user’s request and key does not replay their response', async () => {
  const ticket = await createTicket(admin, { assigneeId: assignee.id });
  const request = [
    `/tickets/${ticket.id}`,
    { priority: 'high' },
    { 'idempotency-key': randomUUID() },
  ];
  await assignee.patch(...request);

  const { status } = await otherTechnician.request('PATCH', ...request);

  assert.equal(status, 404);
});
