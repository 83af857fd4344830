import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PRICE_ITEM_COUNT } from '@kelpie/rules/billing/priceList';
import { sql } from 'kysely';
import {
  buildLine,
  createDraft,
  getInvoicePath,
  issueInvoice,
  voidInvoice,
} from '../../support/billingFixtures.js';
import { addPart, buildPriceItem } from '../../support/partFixtures.js';
import {
  assertRefused,
  startBillingServer,
} from '../billing/startBillingServer.js';

const { server, admin, technician, createAssignedTicket } =
  await startBillingServer();

async function createTicketWithPart(fields) {
  const ticket = await createAssignedTicket();
  const part = await addPart(technician, ticket, fields);
  return { ticket, part, invoiceBody: { partIds: [part.id] } };
}

function removePart(user, part) {
  return user.request('DELETE', `/tickets/${part.ticketId}/parts/${part.id}`);
}

test('a part’s invoice line is rounded once, and a repeated id adds no line', async () => {
  const { ticket, part } = await createTicketWithPart({
    qty: 0.29,
    unitCents: 14_50,
  });
  const invoice = await issueInvoice(technician, ticket, {
    partIds: [part.id, part.id],
  });
  assert.deepEqual(invoice.lines, [
    buildLine(14_50, { qty: 0.29, amountCents: 4_21, partId: part.id }),
  ]);
});

test('an invoiced part is refused on a new draft', async () => {
  const { ticket, invoiceBody } = await createTicketWithPart();
  await issueInvoice(technician, ticket, invoiceBody);
  await assertRefused(
    technician,
    `/tickets/${ticket.id}/invoices`,
    invoiceBody,
    'part_already_invoiced',
  );
});

test('only one of two drafts with the same part is issued', async () => {
  const { ticket, invoiceBody } = await createTicketWithPart();
  const drafts = [
    await createDraft(technician, ticket, invoiceBody),
    await createDraft(admin, ticket, invoiceBody),
  ];
  const responses = await Promise.all(
    drafts.map(draft => admin.request('POST', `${getInvoicePath(draft)}/send`)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a draft whose part was removed is not issued', async () => {
  const { ticket, part, invoiceBody } = await createTicketWithPart();
  const draft = await createDraft(technician, ticket, invoiceBody);
  await removePart(technician, part);
  await assertRefused(
    technician,
    `${getInvoicePath(draft)}/send`,
    undefined,
    'not_found',
  );
});

test('a part can be removed only after its invoice is voided', async () => {
  const { ticket, part, invoiceBody } = await createTicketWithPart();
  const invoice = await issueInvoice(technician, ticket, invoiceBody);
  assert.equal((await removePart(technician, part)).status, 409);

  await voidInvoice(technician, invoice);
  await removePart(technician, part);
  assert.deepEqual((await admin.get(`/tickets/${ticket.id}`)).parts, []);
});

test('a part from another ticket can’t be invoiced or removed', async () => {
  const { part, invoiceBody } = await createTicketWithPart();
  const { id: ticketId } = await createAssignedTicket();
  await assertRefused(
    technician,
    `/tickets/${ticketId}/invoices`,
    invoiceBody,
    'not_found',
  );
  assert.equal(
    (await removePart(technician, { ...part, ticketId })).status,
    404,
  );
});

test('the request can’t set a part’s user or invoice', async () => {
  const ticket = await createAssignedTicket();
  const invoice = await issueInvoice(technician, ticket);
  const part = await addPart(technician, ticket, {
    userId: admin.id,
    invoiceId: invoice.id,
  });
  assert.deepEqual([part.userId, part.invoiceId], [technician.id, null]);
});

test('a part can’t have a negative price', async () => {
  const ticket = await createAssignedTicket();
  const message = await assertRefused(
    technician,
    `/tickets/${ticket.id}/parts`,
    buildLine(-1),
    'invalid_input',
  );
  assert.equal(message, 'Enter a price of zero or more');
});

test('after a reassignment, a technician can remove only their own queued part', async () => {
  const ticket = await createAssignedTicket();
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });
  const ownPart = await addPart(technician, ticket);
  const adminPart = await addPart(admin, ticket);

  assert.equal((await removePart(technician, ownPart)).status, 200);
  assert.equal((await removePart(technician, adminPart)).status, 404);
});

test('a changed price reaches a phone through sync', async () => {
  const item = await admin.post('/price-items', buildPriceItem());
  const firstSync = await technician.post('/sync', { known: {} });
  await admin.put(`/price-items/${item.id}`, { ...item, unitCents: 72_00 });

  const { lists } = await technician.post('/sync', {
    known: {},
    knownLists: { priceItems: firstSync.lists.priceItems.revision },
  });
  assert.deepEqual(
    lists.priceItems.value.find(({ id }) => id === item.id),
    { ...item, unitCents: 72_00 },
  );
});

test('a code is unique in any letter case', async () => {
  await admin.post('/price-items', buildPriceItem({ code: 'EL-36' }));
  await assertRefused(
    admin,
    '/price-items',
    buildPriceItem({ code: 'el-36' }),
    'duplicate_price_item',
  );
});

test('without a code, a description is unique in any letter case', async () => {
  await admin.post('/price-items', {
    description: 'Call-out fee',
    unitCents: 90_00,
  });
  await assertRefused(
    admin,
    '/price-items',
    { description: 'CALL-OUT FEE', unitCents: 95_00 },
    'duplicate_price_item',
  );
});

test('a full price list refuses another item', async context => {
  context.after(() => server.db.deleteFrom('priceItems').execute());
  await sql`insert into price_items (description, unit_cents)
    select 'Part ' || n, n from generate_series(1, ${MAX_PRICE_ITEM_COUNT}::integer) n`.execute(
    server.db,
  );

  await assertRefused(
    admin,
    '/price-items',
    buildPriceItem(),
    'too_many_price_items',
  );
});
