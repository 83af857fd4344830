import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createDraft,
  getAccount,
  getPaymentPath,
  issueInvoice,
  recordCash,
  reloadInvoice,
  voidInvoice,
} from '../../support/billingFixtures.js';
import { moveTicket } from '../../support/ticketFixtures.js';
import { assertRefused, startBillingServer } from './startBillingServer.js';

const { server, admin, technician, createAssignedTicket, deliverMails } =
  await startBillingServer();

async function createInvoicedTicket() {
  const ticket = await createAssignedTicket();
  return { ticket, invoice: await issueInvoice(technician, ticket) };
}

async function listBalances(ticket) {
  const { invoices } = await admin.get(`/tickets/${ticket.id}`);
  return invoices.map(invoice => invoice.balanceCents);
}

test('$250 cash for a $220 invoice gives $30 change and pays it', async () => {
  const { ticket, invoice } = await createInvoicedTicket();
  const payment = await recordCash(technician, ticket, 220_00, {
    invoiceId: invoice.id,
    receivedCents: 250_00,
  });

  assert.deepEqual([payment.status, payment.changeCents], ['succeeded', 30_00]);
  assert.equal((await reloadInvoice(technician, invoice)).status, 'paid');
});

test('less cash than the amount is refused', async () => {
  const ticket = await createAssignedTicket();
  const body = { method: 'cash', amountCents: 220_00, receivedCents: 219_99 };

  assert.equal(
    await assertRefused(
      technician,
      `/tickets/${ticket.id}/payments`,
      body,
      'invalid_input',
    ),
    'Cash received must be at least the amount',
  );
});

test('part payments add up', async () => {
  const { ticket } = await createInvoicedTicket();

  await recordCash(technician, ticket, 219_99);
  assert.deepEqual(await listBalances(ticket), [1]);
  await recordCash(technician, ticket, 1);
  assert.deepEqual(await listBalances(ticket), [0]);
});

test('money taken before there is an invoice is applied when one is sent', async () => {
  const ticket = await createAssignedTicket();
  await recordCash(technician, ticket, 220_00);
  const invoice = await issueInvoice(technician, ticket);

  assert.equal(invoice.status, 'paid');
  assert.match((await deliverMails(ticket))[0].text, /paid in full/);
});

test('a payment goes to its own invoice first, and its excess to the oldest', async () => {
  const { ticket } = await createInvoicedTicket();
  await issueInvoice(technician, ticket);
  const newestInvoice = await issueInvoice(technician, ticket);
  await recordCash(technician, ticket, 300_00, { invoiceId: newestInvoice.id });

  assert.deepEqual(await listBalances(ticket), [140_00, 220_00, 0]);
});

test('two users paid at once are both recorded, and the overpayment is a credit', async () => {
  const { ticket, invoice } = await createInvoicedTicket();
  await Promise.all(
    [technician, admin].map(user =>
      recordCash(user, ticket, 220_00, { invoiceId: invoice.id }),
    ),
  );

  const { balanceCents, creditCents } = await getAccount(admin, ticket);
  assert.deepEqual([balanceCents, creditCents], [0, 220_00]);
});

test('money taken for a voided invoice pays the next one', async () => {
  const { ticket, invoice } = await createInvoicedTicket();
  await voidInvoice(admin, invoice);
  await recordCash(technician, ticket, 220_00, { invoiceId: invoice.id });

  assert.equal((await issueInvoice(technician, ticket)).status, 'paid');
});

test('paying the last invoice closes a resolved ticket', async () => {
  const { ticket } = await createInvoicedTicket();
  await issueInvoice(technician, ticket);
  await createDraft(technician, ticket);
  await moveTicket(technician, ticket, 'resolved');

  await recordCash(technician, ticket, 220_00);
  assert.equal((await getAccount(admin, ticket)).status, 'resolved');
  await recordCash(technician, ticket, 220_00);
  assert.equal((await getAccount(admin, ticket)).status, 'closed');
});

test('resolving a paid ticket closes it', async () => {
  const { ticket } = await createInvoicedTicket();
  await recordCash(technician, ticket, 220_00);

  assert.equal(
    (await moveTicket(technician, ticket, 'resolved')).status,
    'closed',
  );
});

for (const method of ['bank_transfer', 'eftpos']) {
  test(`a payment by ${method} keeps its date and reference`, async () => {
    const { ticket } = await createInvoicedTicket();
    const { id } = await technician.post(`/tickets/${ticket.id}/payments`, {
      method,
      amountCents: 220_00,
      paidOn: '2024-01-05',
      reference: 'REF 1234',
    });

    const { paidOn, reference } = await technician.get(`/payments/${id}`);
    assert.deepEqual([paidOn, reference], ['2024-01-05', 'REF 1234']);
    assert.deepEqual(await listBalances(ticket), [0]);
  });
}

test('a bank transfer with a future date is refused', async () => {
  const ticket = await createAssignedTicket();
  const body = {
    method: 'bank_transfer',
    amountCents: 1_00,
    paidOn: '2098-01-01',
  };

  await assertRefused(
    technician,
    `/tickets/${ticket.id}/payments`,
    body,
    'future_payment',
  );
});

for (const [paidOn, expectedDate] of [
  ['2040-02-20', '2040-02-20'],
  ['2098-01-01', '2040-03-01'],
  ['2001-01-01', '2040-03-01'],
  ['1970-01-01', '2040-03-01'],
]) {
  test(`cash that a phone dates ${paidOn} is recorded on ${expectedDate}`, async () => {
    server.clock.setTime('2040-03-01T08:00:00+11:00');
    const ticket = await createAssignedTicket();

    const payment = await recordCash(technician, ticket, 1_00, { paidOn });

    assert.equal(payment.paidOn, expectedDate);
  });
}

test('queued cash is accepted after the ticket was reassigned', async () => {
  const { ticket } = await createInvoicedTicket();
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });
  await recordCash(technician, ticket, 220_00);

  assert.deepEqual(await listBalances(ticket), [0]);
});

test('queued cash is accepted on a deleted ticket, and emails nobody', async () => {
  const ticket = await createAssignedTicket();
  await admin.post('/tickets/delete', { ids: [ticket.id] });
  await recordCash(technician, ticket, 220_00, { emailReceipt: true });

  assert.deepEqual(await deliverMails(ticket), []);
});

test('cash is recorded when its receipt has no address to go to', async () => {
  const ticket = await createAssignedTicket({
    customer: { email: '', phone: '0491 570 156' },
  });
  const payment = await recordCash(technician, ticket, 20_00, {
    emailReceipt: true,
  });

  await assertRefused(
    technician,
    `${getPaymentPath(payment)}/receipt`,
    undefined,
    'no_email_address',
  );
});

test('a receipt gives the amount, the change and the balance', async () => {
  const { ticket, invoice } = await createInvoicedTicket();
  await recordCash(technician, ticket, 180_00, {
    receivedCents: 200_00,
    emailReceipt: true,
  });

  const { text } = (await deliverMails(ticket)).find(mail =>
    mail.subject.startsWith('Receipt'),
  );
  assert.match(text, /Change given\W+\$20\.00/);
  assert.match(text, new RegExp(`Applied to ${invoice.number}\\W+\\$180\\.00`));
  assert.match(text, /Balance due\W+\$40\.00/);
});
