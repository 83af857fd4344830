import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_CARDS } from '../../../dev/cardProcessor/ledger.js';
import {
  adjustInvoice,
  getAccount,
  getPaymentPath,
  issueInvoice,
  recordCash,
  reloadInvoice,
  voidInvoice,
} from '../../support/billingFixtures.js';
import { openCardPayment } from '../../support/cardFixtures.js';
import { assertRefused } from '../billing/startBillingServer.js';
import { startCardServer } from './startCardServer.js';

const {
  server,
  processor,
  admin,
  technician,
  deliverMails,
  createInvoice,
  createCardPayment,
  payByCard,
  reloadPayment,
  getHostedPayment,
  runSweep,
} = await startCardServer();

function assertCardRefused(ticket, invoice, expectedCode) {
  const body = { method: 'card', invoiceId: invoice.id };
  return assertRefused(
    technician,
    `/tickets/${ticket.id}/payments`,
    body,
    expectedCode,
  );
}

async function createRefund() {
  const { ticket, invoice, payment } = await createCardPayment();
  await payByCard(payment);
  await adjustInvoice(admin, invoice, -50_00);
  await admin.post(`${getPaymentPath(payment)}/refunds`, {
    amountCents: 55_00,
    reason: 'Part was under warranty',
  });
  return { ticket, payment };
}

test('a confirmed card payment pays the invoice', async () => {
  const { invoice, payment } = await createCardPayment();
  await payByCard(payment);

  assert.equal((await reloadPayment(payment)).status, 'succeeded');
  assert.equal((await reloadInvoice(admin, invoice)).status, 'paid');
});

test('a card payment is pending and for the balance, whatever the request says', async () => {
  const { ticket } = await createInvoice();
  await recordCash(technician, ticket, 20_00);
  const payment = await technician.post(`/tickets/${ticket.id}/payments`, {
    method: 'card',
    amountCents: 1_00,
    status: 'succeeded',
  });

  assert.deepEqual([payment.status, payment.amountCents], ['pending', 200_00]);
  assert.equal(getHostedPayment(payment).amountCents, 200_00);
});

test('simultaneous requests open one payment', async () => {
  const { invoice } = await createInvoice();
  const hostedCount = processor.payments.length;
  const payments = await Promise.all(
    Array.from({ length: 10 }, () => openCardPayment(technician, invoice)),
  );

  assert.equal(new Set(payments.map(({ payUrl }) => payUrl)).size, 1);
  assert.equal(processor.payments.length, hostedCount + 1);
});

test('a declined card leaves the payment pending', async () => {
  const { payment } = await createCardPayment();
  await payByCard(payment, TEST_CARDS.declined);

  const { status, declined } = await reloadPayment(payment);
  assert.deepEqual([status, declined], ['pending', true]);
});

test('the customer is emailed a receipt', async () => {
  const { ticket, payment } = await createCardPayment();
  await payByCard(payment);

  const mails = await deliverMails(ticket);
  assert.match(mails.at(-1).subject, /Receipt for your payment of \$220\.00/);
});

test('the minimum is 50 cents', async () => {
  const { ticket, invoice } = await createInvoice();
  await recordCash(technician, ticket, 219_50);
  assert.equal((await openCardPayment(technician, invoice)).amountCents, 50);

  await recordCash(technician, ticket, 1);
  await assertCardRefused(ticket, invoice, 'not_payable_by_card');
});

test('an invoice from another ticket is refused', async () => {
  const { ticket } = await createInvoice();
  const { invoice } = await createInvoice();
  await assertCardRefused(ticket, invoice, 'not_found');
});

test('a payment from another ticket cannot be cancelled', async () => {
  const { ticket } = await createInvoice();
  const { payment } = await createCardPayment();
  const path = getPaymentPath({ ...payment, ticketId: ticket.id });
  await assertRefused(technician, `${path}/cancel`, {}, 'not_found');
});

test('a former assignee cannot open a card payment', async () => {
  const { ticket, invoice } = await createInvoice();
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });
  await assertCardRefused(ticket, invoice, 'not_found');
});

const BALANCE_CHANGES = {
  'a part payment': ({ ticket }) => recordCash(technician, ticket, 20_00),
  'an adjustment': ({ invoice }) => adjustInvoice(admin, invoice, 10_00),
  'a void': ({ invoice }) => voidInvoice(admin, invoice),
};

for (const [name, changeBalance] of Object.entries(BALANCE_CHANGES)) {
  test(`${name} cancels the open card payment`, async () => {
    const { payment, ...records } = await createCardPayment();
    await changeBalance(records);
    await server.runJobs();

    const { status, failureReason } = await reloadPayment(payment);
    assert.deepEqual([status, failureReason], ['failed', 'balance_changed']);
    assert.equal(getHostedPayment(payment).status, 'closed');
  });
}

test('a second invoice leaves the first one’s card payment open', async () => {
  const { ticket, payment } = await createCardPayment();
  await issueInvoice(technician, ticket);
  assert.equal((await reloadPayment(payment)).status, 'pending');
});

test('cancelling fails the payment and closes its page', async () => {
  const { payment } = await createCardPayment();
  const { status } = await technician.post(`${getPaymentPath(payment)}/cancel`);

  assert.equal(status, 'failed');
  assert.equal(getHostedPayment(payment).status, 'closed');
});

test('a payment made during a cancel succeeds', async () => {
  const { invoice, payment } = await createCardPayment();
  processor.faults.paysDuringCancel = true;
  const { status } = await technician.post(`${getPaymentPath(payment)}/cancel`);

  assert.equal(status, 'succeeded');
  assert.equal((await reloadInvoice(admin, invoice)).status, 'paid');
});

test('cash racing a card records both, and the overpayment', async () => {
  const { ticket, payment } = await createCardPayment();
  await recordCash(technician, ticket, 220_00);
  await payByCard(payment);

  const { payments, creditCents } = await getAccount(admin, ticket);
  assert.deepEqual(
    payments.map(({ status }) => status),
    ['succeeded', 'succeeded'],
  );
  assert.equal(creditCents, 220_00);
});

test('a refund goes through the processor', async () => {
  const { ticket, payment } = await createRefund();
  await server.runJobs();

  const [refund] = (await getAccount(admin, ticket)).refunds;
  const [hostedRefund] = getHostedPayment(payment).refunds;
  assert.deepEqual(
    [refund.status, refund.processorRef, hostedRefund.amountCents],
    ['succeeded', hostedRefund.id, 55_00],
  );
});

test('a refund whose response is lost is made once', async () => {
  const { ticket, payment } = await createRefund();
  processor.faults.losesResponses = true;
  await server.runJobs();
  assert.equal((await getAccount(admin, ticket)).refunds[0].status, 'pending');

  processor.faults = {};
  await runSweep();
  assert.equal(
    (await getAccount(admin, ticket)).refunds[0].status,
    'succeeded',
  );
  assert.equal(getHostedPayment(payment).refunds.length, 1);
});

test('a refused refund restores the credit and tells the admins', async () => {
  const { ticket } = await createRefund();
  processor.faults.refusesRefunds = true;
  await server.runJobs();

  const { refunds, creditCents } = await getAccount(admin, ticket);
  const { items } = await admin.get('/notifications');
  assert.deepEqual([refunds[0].status, creditCents], ['failed', 55_00]);
  assert.match(items[0].title, /card refund of \$55\.00 .* failed/);
});
