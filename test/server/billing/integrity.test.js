import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import {
  adjustInvoice,
  buildLine,
  createDraft,
  issueInvoice,
  recordCash,
  reloadInvoice,
  setUpBusiness,
} from '../../support/billingFixtures.js';
import { logTime } from '../../support/timeFixtures.js';
import { assertRefused, startBillingServer } from './startBillingServer.js';

const CHECK_VIOLATION = '23514';
const FOREIGN_KEY_VIOLATION = '23503';

const { server, admin, technician, createAssignedTicket } =
  await startBillingServer();
await setUpBusiness(admin);

const ticket = await createAssignedTicket();
const otherTicket = await createAssignedTicket({ assigneeId: admin.id });
const ownEntry = await logTime(technician, ticket, { billable: true });
const entry = await logTime(admin, otherTicket, { billable: true });
const draft = await createDraft(admin, otherTicket);
const invoice = await issueInvoice(admin, otherTicket);
const note = await adjustInvoice(admin, invoice, -10_00);
const payment = await recordCash(admin, otherTicket, 50_00);

const reason = 'Mistyped';
const BORROWED_ID_REQUESTS = [
  ['POST', 'invoices', { timeEntryIds: [entry.id] }],
  ['POST', `invoices/${draft.id}/send`],
  ['POST', `invoices/${invoice.id}/email`],
  ['POST', `invoices/${invoice.id}/void`, { reason }],
  [
    'POST',
    `invoices/${invoice.id}/adjustment-notes`,
    { reason, subtotalCents: 1 },
  ],
  ['GET', `invoices/${invoice.id}/pdf`],
  ['GET', `adjustment-notes/${note.id}/pdf`],
  [
    'POST',
    'payments',
    { method: 'eftpos', amountCents: 1, invoiceId: invoice.id },
  ],
  ['POST', `payments/${payment.id}/receipt`],
  ['POST', `payments/${payment.id}/reverse`, { reason }],
  ['POST', `payments/${payment.id}/refunds`, { reason, amountCents: 1 }],
];

test('an id from another ticket is a 404 on every route', async () => {
  for (const [method, path, body] of BORROWED_ID_REQUESTS) {
    const { status } = await admin.request(
      method,
      `/tickets/${ticket.id}/${path}`,
      body,
    );
    assert.equal(status, 404, `${method} ${path}`);
  }
});

test('a draft cannot replace another ticket’s draft', async () => {
  await assertRefused(
    technician,
    `/tickets/${ticket.id}/invoices`,
    { id: draft.id, lines: [buildLine(1_00)] },
    'already_exists',
  );

  assert.deepEqual(await reloadInvoice(admin, draft), draft);
});

test('a caller cannot set an invoice’s status, number or amounts', async () => {
  const { status, number, totalCents, lines } = await createDraft(
    technician,
    ticket,
    {
      status: 'paid',
      number: 'INV-2027-9999',
      totalCents: 1,
      lines: [buildLine(200_00, { amountCents: 1, timeEntryId: entry.id })],
    },
  );

  assert.deepEqual([status, number, totalCents], ['draft', null, 220_00]);
  assert.deepEqual(lines, [buildLine(200_00, { amountCents: 200_00 })]);
});

test('a caller cannot set a payment’s recorder, ticket or processor reference', async () => {
  const { recordedBy, ticketId, processorRef } = await recordCash(
    technician,
    ticket,
    1_00,
    {
      recordedBy: admin.id,
      ticketId: otherTicket.id,
      processorRef: 'pay_1',
    },
  );

  assert.deepEqual(
    [recordedBy, ticketId, processorRef],
    [technician.id, ticket.id, null],
  );
});

const REFUSED_STATEMENTS = {
  'GST other than 10%': sql`update invoices set gst_cents = 2001, total_cents = 22001 where id = ${draft.id}`,
  'a total that is not subtotal plus GST': sql`update invoices set total_cents = 1 where id = ${draft.id}`,
  'a sent invoice without a number': sql`update invoices set status = 'sent' where id = ${draft.id}`,
  'a paid invoice with a balance': sql`update invoices set status = 'paid' where id = ${invoice.id}`,
  'a change to issued lines': sql`update invoices set lines = '[{}]' where id = ${invoice.id}`,
  'a change to an adjustment note': sql`update adjustment_notes set reason = 'Other' where id = ${note.id}`,
  'a change to a payment’s amount': sql`update payments set amount_cents = 1 where id = ${payment.id}`,
  'deleting an issued invoice': sql`delete from invoices where id = ${invoice.id}`,
  'deleting a payment': sql`delete from payments where id = ${payment.id}`,
  'allocating more than a payment': sql`update allocations set amount_cents = 5001 where payment_id = ${payment.id}`,
};

for (const [name, statement] of Object.entries(REFUSED_STATEMENTS)) {
  test(`the database refuses ${name}`, async () => {
    await assert.rejects(statement.execute(server.db), {
      code: CHECK_VIOLATION,
    });
  });
}

test('the database refuses time on another ticket’s invoice', async () => {
  const statement = sql`update time_entries set invoice_id = ${invoice.id} where id = ${ownEntry.id}`;

  await assert.rejects(statement.execute(server.db), {
    code: FOREIGN_KEY_VIOLATION,
  });
});
