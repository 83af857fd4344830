import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { canSeeTicket, isInWorkingSet } from '@kelpie/rules/permissions';
import { createListFilter } from '@kelpie/rules/tickets/ticketList';
import {
  PRIORITIES,
  compareTickets,
} from '@kelpie/rules/tickets/ticketPriority';
import { STATUSES } from '@kelpie/rules/tickets/ticketStatus';
import { buildVisibilityFilter } from '../../../server/tickets/ticketAccess.js';
import { listAllItems } from '../../support/apiClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
const technician = await server.createUser();
const contractor = await server.createUser({ isContractor: true });
const users = [admin, technician, contractor];

/** Inserts every combination of assignee, status, priority and deletion, many with equal activity times. */
async function insertTicketCombinations() {
  const { customerId, subject, createdAt } = await createTicket(admin, {
    subject: 'Leaking tap',
  });
  const rows = [null, ...users.map(user => user.id)]
    .flatMap(assigneeId => STATUSES.map(status => ({ assigneeId, status })))
    .flatMap(row => PRIORITIES.map(priority => ({ ...row, priority })))
    .flatMap(row => [false, true].map(deleted => ({ ...row, deleted })))
    .map((row, index) => ({
      ...row,
      customerId,
      subject,
      enquiry: '',
      siteAddress: '',
      suburb: '',
      scheduledStart: createdAt,
      createdAt,
      updatedAt: createdAt,
      lastActivityAt: `2027-01-0${1 + (index % 5)}T00:00:00.000Z`,
    }));
  await server.db.insertInto('tickets').values(rows).execute();
  return server.db.selectFrom('tickets').selectAll().execute();
}

const tickets = (await insertTicketCombinations()).sort(compareTickets);
const getIds = records => records.map(({ id }) => id);

test('the SQL visibility predicate agrees with canSeeTicket', async () => {
  for (const user of users) {
    const rows = await server.db
      .selectFrom('tickets')
      .select('id')
      .where(buildVisibilityFilter(user))
      .execute();

    const expected = tickets.filter(ticket => canSeeTicket(user, ticket));
    assert.deepEqual(getIds(rows).sort(), getIds(expected).sort());
  }
});

test('a first sync agrees with isInWorkingSet', async () => {
  for (const user of users) {
    const { changed } = await user.post('/sync', { known: {} });

    const expected = tickets.filter(ticket => isInWorkingSet(user, ticket));
    assert.deepEqual(getIds(changed).sort(), getIds(expected).sort());
  }
});

const LISTS = [
  [admin, 'all'],
  [admin, 'mine'],
  [technician, 'mine'],
  [contractor, 'unassigned'],
];
const FILTERS = [{}, { q: 'tap' }, ...STATUSES.map(status => ({ status }))];

for (const [user, tab] of LISTS) {
  test(`the pages of the ${user.role}’s ${tab} tab agree with the rules under every filter`, async () => {
    for (const filter of FILTERS) {
      const query = { tab, ...filter };
      const expected = tickets
        .filter(ticket => canSeeTicket(user, ticket))
        .filter(createListFilter(user, query));

      assert.deepEqual(
        getIds(await listAllItems(user, '/tickets', query)),
        getIds(expected),
      );
    }
  });
}

test('the pages of a search across tabs agree with the rules', async () => {
  for (const user of users) {
    for (const q of ['tap', '0491 570 006']) {
      const expected = tickets.filter(ticket => canSeeTicket(user, ticket));

      assert.deepEqual(
        getIds(await listAllItems(user, '/tickets', { q })),
        getIds(expected),
      );
    }
  }
});

test('a page has 50 cards, urgent first and none closed', async () => {
  const { items } = await admin.get('/tickets?tab=all');

  assert.deepEqual(
    items.map(card => card.priority === 'urgent'),
    [...Array(24).fill(true), ...Array(26).fill(false)],
  );
  assert.ok(items.every(card => card.status !== 'closed'));
});

test('only an admin lists all tickets', async () => {
  assert.equal(
    (await technician.request('GET', '/tickets?tab=all')).status,
    403,
  );
});

test('a malformed cursor is refused', async () => {
  assert.equal((await admin.request('GET', '/tickets?cursor=abc')).status, 400);
});
