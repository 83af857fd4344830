import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { computeSyncDigest } from '@kelpie/rules/sync/syncDigest';
import { startTestServer } from '../../support/testServer.js';
import { createTicket, moveTicket } from '../../support/ticketFixtures.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });

const getIds = tickets => tickets.map(({ id }) => id);
const getRevisions = tickets =>
  Object.fromEntries(tickets.map(({ id, revision }) => [id, revision]));

/** A new technician with one ticket, and both requests of a phone that has synced once. */
async function createSyncedPhone() {
  const user = await server.createUser();
  const ticket = await createTicket(admin, { assigneeId: user.id });
  const { changed, lists } = await user.post('/sync', { known: {} });
  const known = getRevisions(changed);
  const knownLists = Object.fromEntries(
    Object.entries(lists).map(([name, list]) => [name, list.revision]),
  );
  const digest = computeSyncDigest(Object.values({ ...known, ...knownLists }));

  return {
    user,
    ticket,
    postDigest: cached => user.post('/sync', { digest, cached }),
    postRevisions: () => user.post('/sync', { known, knownLists }),
  };
}

test('a sync with nothing new is empty', async () => {
  const phone = await createSyncedPhone();
  const expected = {
    changed: [],
    archived: [],
    removed: [],
    lists: {},
    more: false,
  };

  assert.deepEqual(await phone.postDigest(), expected);
  assert.deepEqual(await phone.postRevisions(), expected);
});

const CHANGES = {
  'a field edit': ticket =>
    admin.patch(`/tickets/${ticket.id}`, { suburb: 'Ryde' }),
  'a note': ticket =>
    admin.post(`/tickets/${ticket.id}/notes`, { body: 'Dog on site' }),
  'a customer edit': ticket =>
    admin.patch(`/customers/${ticket.customerId}`, { name: 'Harbour Smiles' }),
};

for (const [description, changeTicket] of Object.entries(CHANGES)) {
  test(`${description} resends the whole ticket`, async () => {
    const phone = await createSyncedPhone();

    await changeTicket(phone.ticket);

    assert.equal((await phone.postDigest()).more, true);
    assert.deepEqual((await phone.postRevisions()).changed, [
      await admin.get(`/tickets/${phone.ticket.id}`),
    ]);
  });
}

test('an edit that changes no value keeps the revision', async () => {
  const phone = await createSyncedPhone();

  await admin.patch(`/tickets/${phone.ticket.id}`, {
    priority: phone.ticket.priority,
  });

  assert.equal((await phone.postDigest()).more, false);
});

test('a ticket that closes moves to archived', async () => {
  const phone = await createSyncedPhone();
  await moveTicket(admin, phone.ticket, 'resolved', 'closed');

  const { changed, archived, removed } = await phone.postRevisions();

  assert.deepEqual(
    [changed, getIds(archived), removed],
    [[], [phone.ticket.id], [phone.ticket.id]],
  );
});

test('a matching digest still reports a stale cached ticket', async () => {
  const phone = await createSyncedPhone();
  const ticket = await createTicket(admin, { assigneeId: phone.user.id });
  const closedTicket = await moveTicket(admin, ticket, 'resolved', 'closed');

  assert.equal((await phone.postDigest(getRevisions([ticket]))).more, true);
  assert.equal(
    (await phone.postDigest(getRevisions([closedTicket]))).more,
    false,
  );
});

test('a hidden, a deleted and an unknown ticket are all just removed', async () => {
  const { user, ticket: deleted } = await createSyncedPhone();
  await admin.post('/tickets/delete', { ids: [deleted.id] });
  const hidden = await createTicket(admin, { assigneeId: admin.id });
  const tickets = [hidden, deleted, { id: randomUUID(), revision: '0' }];

  for (const group of ['known', 'cached']) {
    const { changed, archived, removed } = await user.post('/sync', {
      [group]: getRevisions(tickets),
    });

    assert.deepEqual([changed, archived, removed], [[], [], getIds(tickets)]);
  }
});

test('the colleagues list has no contact details', async () => {
  const contractor = await server.createUser({ isContractor: true });

  const { lists } = await contractor.post('/sync', { known: {} });

  assert.ok(getIds(lists.colleagues.value).includes(admin.id));
  assert.ok(!JSON.stringify(lists).includes(admin.email));
});

test('only a list that changed is resent', async () => {
  const phone = await createSyncedPhone();

  await admin.patch('/business', { name: 'Bayside Electrical' });

  assert.deepEqual(Object.keys((await phone.postRevisions()).lists), [
    'business',
  ]);
});

test('a large working set arrives in pages', async () => {
  const user = await server.createUser();
  await Promise.all(
    Array.from({ length: 101 }, () =>
      createTicket(user, { assigneeId: user.id }),
    ),
  );

  const first = await user.post('/sync', { known: {} });
  const second = await user.post('/sync', {
    known: getRevisions(first.changed),
  });

  assert.deepEqual([first.changed.length, first.more], [100, true]);
  assert.deepEqual([second.changed.length, second.more], [1, false]);
});
