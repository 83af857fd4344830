import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { EXPORT_LABELS } from '@kelpie/rules/reports/accountingExports';
import { routes } from '../../../server/features.js';
import { recordCash, setUpBusiness } from '../../support/billingFixtures.js';
import { connectPush } from '../../support/pushSocket.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';
import { WEEK_START, logTime } from '../../support/timeFixtures.js';
import { fillTicket } from './fillTicket.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser();
const contractor = await server.createUser({ isContractor: true });
await setUpBusiness(admin);

/**
 * A ticket with `marker` in its own fields, which everyone was notified of and
 * worked on, and which has a duplicate that stays visible.
 */
async function createMarkedTicket({ marker, recordText, customerName }) {
  const ticket = await createTicket(admin, {
    subject: marker,
    enquiry: marker,
    siteAddress: marker,
    suburb: marker,
    customer: { name: customerName },
  });
  for (const user of [technician, contractor]) {
    await admin.patch(`/tickets/${ticket.id}`, {
      assigneeId: user.id,
      scheduledStart: `${WEEK_START}T00:00:00Z`,
    });
    await logTime(user, ticket);
    await recordCash(user, ticket, 5_00);
  }
  await fillTicket(admin, ticket, recordText);

  const duplicate = await createTicket(admin);
  await admin.post(`/tickets/${duplicate.id}/close-as-duplicate`, {
    duplicateOfId: ticket.id,
  });
  return { ...ticket, duplicateId: duplicate.id };
}

/** Every read that needs no record's id, and those that start from `ticket`. */
function listReadPaths(user, ticket) {
  return [
    ...routes
      .filter(({ method, url }) => method === 'GET' && !url.includes(':'))
      .filter(({ access }) => access !== 'public')
      .map(({ url }) => url),
    ...Object.keys(EXPORT_LABELS).map(type => `/exports/${type}/csv`),
    `/tickets/${ticket.id}`,
    `/tickets/${ticket.duplicateId}`,
    `/customers/${ticket.customerId}`,
    `/users/${user.id}/cash-entries`,
    `/open/tickets/${ticket.id}`,
  ];
}

/** The paths whose response to `user` holds `marker`, with any id as `:id`. */
async function findMarker(user, ticket, marker) {
  const query = new URLSearchParams({
    q: marker,
    weekOf: WEEK_START,
    from: '2000-01-01',
    to: '2098-12-31',
  });
  const responses = new Map();
  for (const path of listReadPaths(user, ticket)) {
    responses.set(path, (await user.request('GET', `${path}?${query}`)).body);
  }

  const known = { [ticket.id]: 'stale', [ticket.duplicateId]: 'stale' };
  responses.set('/sync', await user.post('/sync', { known }));

  const connection = await connectPush(server, user);
  await connection.close();
  responses.set('/push', connection.messages);

  return [...responses]
    .filter(([, body]) =>
      (Buffer.isBuffer(body) ? body : JSON.stringify(body)).includes(marker),
    )
    .map(([path]) => path.replace(/[\da-f-]{36}/, ':id'))
    .sort();
}

const assignedTicket = await createMarkedTicket({
  marker: 'assigned-marker',
  recordText: 'assigned-marker',
  customerName: 'assigned-marker',
});

const reassignedTicket = await createMarkedTicket({
  marker: 'hidden-marker',
  recordText: 'hidden-marker',
  customerName: 'customer-marker',
});
await admin.patch(`/tickets/${reassignedTicket.id}`, { assigneeId: admin.id });

// Its hours and money stay in the books, so their text is not marked.
const deletedTicket = await createMarkedTicket({
  marker: 'deleted-marker',
  recordText: 'Heating element',
  customerName: 'Harbour Dental',
});
await admin.post('/tickets/delete', { ids: [deletedTicket.id] });

test('the marker of a visible ticket is found wherever a ticket is shown', async () => {
  assert.deepEqual(
    await findMarker(contractor, assignedTicket, 'assigned-marker'),
    [
      '/customers',
      '/customers/:id',
      '/notifications',
      '/push',
      '/schedule',
      '/sync',
      '/tickets',
      '/tickets/:id',
      '/timesheets',
    ],
  );
});

for (const [role, user] of Object.entries({ technician, contractor })) {
  test(`no response to a ${role} holds text of a reassigned ticket`, async () => {
    assert.deepEqual(
      await findMarker(user, reassignedTicket, 'hidden-marker'),
      [],
    );
  });
}

test('no response to a contractor names the customer of a reassigned ticket', async () => {
  assert.deepEqual(
    await findMarker(contractor, reassignedTicket, 'customer-marker'),
    [],
  );
});

for (const [role, user] of Object.entries({ contractor, admin })) {
  test(`no response to the ${role} holds text of a deleted ticket`, async () => {
    assert.deepEqual(
      await findMarker(user, deletedTicket, 'deleted-marker'),
      [],
    );
  });
}
