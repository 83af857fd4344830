import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  adjustInvoice,
  buildLine,
  createDraft,
  getAccount,
  getInvoicePath,
  getPaymentPath,
  issueInvoice,
  recordCash,
  reloadInvoice,
  voidInvoice,
} from '../../support/billingFixtures.js';
import { moveTicket } from '../../support/ticketFixtures.js';
import { logTime } from '../../support/timeFixtures.js';
import { assertRefused, startBillingServer } from './startBillingServer.js';

const REASON = { reason: 'Mistyped' };

const { server, admin, technician, createAssignedTicket, deliverMails } =
  await startBillingServer();

async function createPaidTicket() {
  const ticket = await createAssignedTicket();
  const invoice = await issueInvoice(technician, ticket);
  return {
    ticket,
    invoice,
    payment: await recordCash(technician, ticket, 220_00),
  };
}

function reversePayment(user, payment) {
  return user.post(`${getPaymentPath(payment)}/reverse`, REASON);
}

function requestRefund(payment, amountCents) {
  return admin.request('POST', `${getPaymentPath(payment)}/refunds`, {
    ...REASON,
    amountCents,
  });
}

test('a voided invoice keeps its number and releases its time', async () => {
  const ticket = await createAssignedTicket();
  const entry = await logTime(technician, ticket, { billable: true });
  const body = { timeEntryIds: [entry.id] };
  server.clock.setTime('2040-06-01T00:00:00Z');
  await voidInvoice(technician, await issueInvoice(technician, ticket, body));
  const replacement = await issueInvoice(technician, ticket, body);

  const { invoices, timeEntries } = await getAccount(technician, ticket);
  assert.deepEqual(
    invoices.map(({ number, status }) => `${number} ${status}`),
    ['INV-2040-0001 void', 'INV-2040-0002 sent'],
  );
  assert.equal(timeEntries[0].invoiceId, replacement.id);
});

test('voiding a part-paid invoice turns its payment into credit', async () => {
  const ticket = await createAssignedTicket();
  const invoice = await issueInvoice(technician, ticket);
  await recordCash(technician, ticket, 50_00);
  await voidInvoice(technician, invoice);

  assert.equal((await getAccount(admin, ticket)).creditCents, 50_00);
});

test('a voided invoice’s undelivered email is never sent, even on Retry', async () => {
  const ticket = await createAssignedTicket();
  await voidInvoice(technician, await issueInvoice(technician, ticket));
  const { messages } = await getAccount(technician, ticket);
  await technician.post(
    `/tickets/${ticket.id}/messages/${messages[0].id}/retry`,
    {},
  );

  assert.deepEqual(await deliverMails(ticket), []);
});

test('a paid invoice cannot be voided', async () => {
  const { invoice } = await createPaidTicket();

  await assertRefused(
    admin,
    `${getInvoicePath(invoice)}/void`,
    REASON,
    'invoice_not_voidable',
  );
});

test('an adjusted invoice cannot be voided', async () => {
  const invoice = await issueInvoice(technician, await createAssignedTicket());
  await adjustInvoice(admin, invoice, -10_00);

  await assertRefused(
    admin,
    `${getInvoicePath(invoice)}/void`,
    REASON,
    'invoice_not_voidable',
  );
});

test('an adjustment note has its own number and is emailed with its PDF', async () => {
  const { ticket, invoice } = await createPaidTicket();
  server.clock.setTime('2041-06-01T00:00:00Z');
  await adjustInvoice(admin, invoice, -68_00);

  const mail = (await deliverMails(ticket)).find(({ subject }) =>
    subject.startsWith('Adjustment'),
  );
  assert.equal(mail.attachments[0].filename, 'ADJ-2041-0001.pdf');
});

test('reductions that add up to the price return exactly its GST', async () => {
  const invoice = await issueInvoice(technician, await createAssignedTicket(), {
    lines: [buildLine(10_05, { qty: 3 })],
  });
  const notes = [
    await adjustInvoice(admin, invoice, -10_05),
    await adjustInvoice(admin, invoice, -10_05),
    await adjustInvoice(admin, invoice, -10_05),
  ];

  assert.deepEqual(
    notes.map(note => note.gstCents),
    [-1_01, -1_00, -1_01],
  );
});

test('a reduction larger than the invoice is refused', async () => {
  const { invoice } = await createPaidTicket();

  await assertRefused(
    admin,
    `${getInvoicePath(invoice)}/adjustment-notes`,
    { ...REASON, subtotalCents: -200_01 },
    'invalid_adjustment',
  );
});

test('a draft cannot be adjusted', async () => {
  const draft = await createDraft(technician, await createAssignedTicket());

  await assertRefused(
    admin,
    `${getInvoicePath(draft)}/adjustment-notes`,
    { ...REASON, subtotalCents: 1_00 },
    'invalid_adjustment',
  );
});

test('increasing one invoice takes no money from another', async () => {
  const ticket = await createAssignedTicket();
  const firstInvoice = await issueInvoice(technician, ticket);
  await issueInvoice(technician, ticket);
  await recordCash(technician, ticket, 440_00, { invoiceId: firstInvoice.id });
  await adjustInvoice(admin, firstInvoice, 50_00);

  const { invoices } = await admin.get(`/tickets/${ticket.id}`);
  assert.deepEqual(
    invoices.map(invoice => invoice.balanceCents),
    [55_00, 0],
  );
});

test('refunding a reduction clears the credit and leaves the invoice paid', async () => {
  const { ticket, invoice, payment } = await createPaidTicket();
  await adjustInvoice(admin, invoice, -68_00);
  assert.equal((await getAccount(admin, ticket)).creditCents, 74_80);

  await requestRefund(payment, 74_80);
  assert.equal((await getAccount(admin, ticket)).creditCents, 0);
  assert.equal((await reloadInvoice(admin, invoice)).status, 'paid');
});

test('money that pays an invoice cannot be refunded', async () => {
  const { payment } = await createPaidTicket();

  assert.match(
    (await requestRefund(payment, 1)).body.message,
    /first reduce the invoice with an adjustment note/,
  );
});

test('of two simultaneous refunds of one credit, one is refused', async () => {
  const payment = await recordCash(
    technician,
    await createAssignedTicket(),
    50_00,
  );
  const responses = await Promise.all([
    requestRefund(payment, 50_00),
    requestRefund(payment, 50_00),
  ]);

  assert.deepEqual(
    responses.map(response => response.status).sort(),
    [200, 422],
  );
});

test('a reversed payment stays on the ticket and pays nothing', async () => {
  const { ticket, invoice, payment } = await createPaidTicket();
  await reversePayment(technician, payment);

  const { payments } = await getAccount(admin, ticket);
  assert.deepEqual(
    [payments[0].amountCents, payments[0].reversalReason],
    [220_00, 'Mistyped'],
  );
  assert.equal((await reloadInvoice(admin, invoice)).balanceCents, 220_00);
});

test('a reversal returns a closed ticket to resolved', async () => {
  const { ticket, payment } = await createPaidTicket();
  await moveTicket(technician, ticket, 'resolved');
  await reversePayment(admin, payment);

  assert.equal((await getAccount(admin, ticket)).status, 'resolved');
});

test('a reversed payment has no receipt', async () => {
  const { payment } = await createPaidTicket();
  await reversePayment(admin, payment);

  await assertRefused(
    admin,
    `${getPaymentPath(payment)}/receipt`,
    undefined,
    'payment_not_received',
  );
});

test('a reversed payment’s undelivered receipt is never sent', async () => {
  const ticket = await createAssignedTicket();
  const payment = await recordCash(admin, ticket, 50_00, {
    emailReceipt: true,
  });
  await reversePayment(admin, payment);

  assert.deepEqual(await deliverMails(ticket), []);
});

test('a technician cannot reverse another user’s payment', async () => {
  const payment = await recordCash(admin, await createAssignedTicket(), 50_00);

  await assertRefused(
    technician,
    `${getPaymentPath(payment)}/reverse`,
    REASON,
    'forbidden',
  );
});

test('a refunded payment cannot be reversed', async () => {
  const payment = await recordCash(admin, await createAssignedTicket(), 50_00);
  await requestRefund(payment, 10_00);

  await assertRefused(
    admin,
    `${getPaymentPath(payment)}/reverse`,
    REASON,
    'payment_not_reversible',
  );
});

test('every correction is in the audit log', async () => {
  const { ticket, invoice, payment } = await createPaidTicket();
  const voidedInvoice = await voidInvoice(
    admin,
    await issueInvoice(admin, ticket),
  );
  const note = await adjustInvoice(admin, invoice, -10_00);
  await requestRefund(payment, 11_00);
  await reversePayment(admin, await recordCash(admin, ticket, 5_00));

  const events = await server.db
    .selectFrom('auditEvents')
    .select('summary')
    .where('category', '=', 'money')
    .where('actorId', '=', admin.id)
    .orderBy('id')
    .execute();
  assert.deepEqual(
    events.slice(-4).map(event => event.summary),
    [
      `Voided ${voidedInvoice.number} for $220.00 on #${ticket.number}: Wrong price`,
      `Adjusted ${invoice.number} by -$11.00 with ${note.number} on #${ticket.number}: Part was under warranty`,
      `Refunded $11.00 of a payment of $220.00 (Cash) on #${ticket.number}: Mistyped`,
      `Reversed a payment of $5.00 (Cash) on #${ticket.number}: Mistyped`,
    ],
  );
});
