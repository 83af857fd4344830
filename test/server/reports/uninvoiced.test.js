import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sumCents } from '@kelpie/rules/billing/money';
import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import { listAllItems } from '../../support/apiClient.js';
import {
  issueInvoice,
  recordCash,
  voidInvoice,
} from '../../support/billingFixtures.js';
import { addPart } from '../../support/partFixtures.js';
import { createAcceptedQuote } from '../../support/quoteFixtures.js';
import { moveTicket } from '../../support/ticketFixtures.js';
import { logTime } from '../../support/timeFixtures.js';
import { startBillingServer } from '../billing/startBillingServer.js';

const LIST_PATH = '/reports/uninvoiced-work';

const { server, admin, createAssignedTicket } = await startBillingServer();
let ticket;
let entry;

beforeEach(async () => {
  ticket = await createAssignedTicket();
  entry = await logTime(admin, ticket, { billable: true, minutes: 50 });
});

async function getUninvoicedCents() {
  const items = await listAllItems(admin, LIST_PATH);
  return items.find(({ id }) => id === ticket.id)?.subtotalCents;
}

test('each billable entry and part is rounded as its invoice line would be', async () => {
  await logTime(admin, ticket, { billable: true, minutes: 50 });
  await logTime(admin, ticket, { billable: false });
  await addPart(admin, ticket, { qty: 0.29, unitCents: 14_50 });

  assert.equal(await getUninvoicedCents(), 83_33 + 83_33 + 4_21);
});

test('an accepted quote replaces the price of the time', async () => {
  await createAcceptedQuote(admin, ticket);
  assert.equal(await getUninvoicedCents(), 900_00);
});

test('an accepted quote is not listed before work starts', async () => {
  ticket = await createAssignedTicket();
  await createAcceptedQuote(admin, ticket);
  assert.equal(await getUninvoicedCents(), undefined);
});

test('invoiced time is listed again only after a void', async () => {
  const invoice = await issueInvoice(admin, ticket, {
    timeEntryIds: [entry.id],
  });
  assert.equal(await getUninvoicedCents(), undefined);

  await voidInvoice(admin, invoice);
  assert.equal(await getUninvoicedCents(), 83_33);
});

test('a closed ticket lists only the work that arrived after it closed', async () => {
  await moveTicket(admin, ticket, 'resolved', 'closed');
  assert.equal(await getUninvoicedCents(), undefined);

  server.clock.advance(MINUTE_MS);
  await logTime(admin, ticket, { billable: true, minutes: 30 });
  assert.equal(await getUninvoicedCents(), 50_00);
});

test('work stays listed when paying an earlier invoice closes its ticket', async () => {
  const invoice = await issueInvoice(admin, ticket);
  await moveTicket(admin, ticket, 'resolved');
  await recordCash(admin, ticket, invoice.totalCents);

  assert.equal(await getUninvoicedCents(), 83_33);
});

test('work stays listed when its ticket closes as a duplicate', async () => {
  await admin.post(`/tickets/${ticket.id}/close-as-duplicate`, {
    duplicateOfId: (await createAssignedTicket()).id,
  });

  assert.equal(await getUninvoicedCents(), 83_33);
});

test('a deleted ticket is not listed', async () => {
  await admin.post('/tickets/delete', { ids: [ticket.id] });
  assert.equal(await getUninvoicedCents(), undefined);
});

test('a resolved ticket is listed before an older active one', async () => {
  const resolvedTicket = await createAssignedTicket();
  await addPart(admin, resolvedTicket);
  await moveTicket(admin, resolvedTicket, 'resolved');

  const expectedIds = [resolvedTicket.id, ticket.id];
  const { items } = await admin.get(LIST_PATH);
  assert.deepEqual(
    items.map(({ id }) => id).filter(id => expectedIds.includes(id)),
    expectedIds,
  );
});

test('the pages of the list add up to the summary', async () => {
  await Promise.all(
    Array.from({ length: 50 }, async () =>
      addPart(admin, await createAssignedTicket()),
    ),
  );
  const items = await listAllItems(admin, LIST_PATH);
  const { uninvoiced } = await admin.get('/reports/summary');

  assert.deepEqual(uninvoiced, {
    ticketCount: items.length,
    subtotalCents: sumCents(items, 'subtotalCents'),
  });
});
