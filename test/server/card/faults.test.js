import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kelpie/rules/dates/duration';
import { sql } from 'kysely';
import { TEST_CARDS } from '../../../dev/cardProcessor/ledger.js';
import { createHttpCardProcessor } from '../../../server/card/httpCardProcessor.js';
import { getAccount, getPaymentPath } from '../../support/billingFixtures.js';
import { startCardServer } from './startCardServer.js';

const {
  server,
  processor,
  admin,
  technician,
  createInvoice,
  createCardPayment,
  payByCard,
  reloadPayment,
  getHostedPayment,
  runSweep,
} = await startCardServer();

async function payWithoutEvent() {
  const records = await createCardPayment();
  processor.faults.holdsEvents = true;
  await payByCard(records.payment);
  return { ...records, event: processor.heldEvents.pop() };
}

function requestCardPayment(ticket) {
  return technician.request(
    'POST',
    `/tickets/${ticket.id}/payments`,
    { method: 'card' },
    { 'idempotency-key': ticket.id },
  );
}

const INVALID_EVENTS = {
  forged: id => processor.buildEvent(id, { secret: `whsec_${btoa('forged')}` }),
  stale: id =>
    processor.buildEvent(id, { sentAt: new Date(Date.now() - HOUR_MS) }),
  altered: id => ({
    ...processor.buildEvent('other'),
    body: processor.buildEvent(id).body,
  }),
  unsigned: id => ({ body: processor.buildEvent(id).body }),
  empty: () => ({}),
};

for (const [name, buildEvent] of Object.entries(INVALID_EVENTS)) {
  test(`an event that is ${name} is refused and changes nothing`, async () => {
    const { payment } = await payWithoutEvent();

    assert.equal(
      await processor.deliverEvent(buildEvent(payment.processorRef)),
      401,
    );
    assert.deepEqual(await reloadPayment(payment), payment);
  });
}

test('a genuine event for an unpaid payment changes nothing', async () => {
  const { payment } = await createCardPayment();
  await processor.deliverEvent(processor.buildEvent(payment.processorRef));
  assert.deepEqual(await reloadPayment(payment), payment);
});

test('a repeated event records one payment and one receipt', async () => {
  const { ticket, event } = await payWithoutEvent();
  await Promise.all(
    Array.from({ length: 5 }, () => processor.deliverEvent(event)),
  );

  const { balanceCents, creditCents, messages } = await getAccount(
    admin,
    ticket,
  );
  assert.deepEqual([balanceCents, creditCents], [0, 0]);
  assert.equal(messages.filter(({ kind }) => kind === 'receipt').length, 1);
});

test('a decline that arrives after the payment changes nothing', async () => {
  const { payment } = await createCardPayment();
  processor.faults.holdsEvents = true;
  await payByCard(payment, TEST_CARDS.declined);
  await payByCard(payment);
  for (const event of processor.heldEvents.reverse()) {
    await processor.deliverEvent(event);
  }

  const { status, declined } = await reloadPayment(payment);
  assert.deepEqual([status, declined], ['succeeded', false]);
});

const WRONG_VALUES = { amountCents: 1_00, currency: 'NZD', reference: 'other' };

for (const [field, value] of Object.entries(WRONG_VALUES)) {
  test(`a payment with the wrong ${field} is not recorded, and is reported once`, async () => {
    const { ticket, payment, event } = await payWithoutEvent();
    getHostedPayment(payment)[field] = value;
    await processor.deliverEvent(event);
    await processor.deliverEvent(event);

    const { items } = await admin.get('/notifications');
    assert.deepEqual(await reloadPayment(payment), payment);
    assert.deepEqual(
      items
        .filter(({ ticketId }) => ticketId === ticket.id)
        .map(({ type }) => type),
      ['card_problem'],
    );
  });
}

test('the sweep records a payment whose event was lost', async () => {
  const { payment } = await payWithoutEvent();
  await runSweep();
  assert.equal((await reloadPayment(payment)).status, 'succeeded');
});

test('the sweep fails a payment that has expired', async () => {
  const { payment } = await createCardPayment();
  server.clock.advance(DAY_MS);
  await runSweep();

  const { status, failureReason } = await reloadPayment(payment);
  assert.deepEqual([status, failureReason], ['failed', 'expired']);
});

test('an event gets a 503 while the processor is down, so that it is sent again', async () => {
  const { event } = await payWithoutEvent();
  processor.faults.isDown = true;
  assert.equal(await processor.deliverEvent(event), 503);
});

test('a payment with no page fails after two minutes', async () => {
  const { ticket } = await createInvoice();
  processor.faults.isDown = true;
  assert.equal((await requestCardPayment(ticket)).status, 503);
  server.clock.advance(2 * MINUTE_MS);
  await runSweep();

  const [{ status, failureReason }] = (await getAccount(admin, ticket))
    .payments;
  assert.deepEqual([status, failureReason], ['failed', 'not_opened']);
});

test('a retry after a lost response finds the same hosted payment', async () => {
  const { ticket } = await createInvoice();
  processor.faults.losesResponses = true;
  assert.equal((await requestCardPayment(ticket)).status, 503);
  const hostedPayment = processor.payments.at(-1);

  processor.faults = {};
  const { body: payment } = await requestCardPayment(ticket);
  assert.equal(payment.processorRef, hostedPayment.id);
});

test('a payment cancelled during an outage is recorded if it was paid', async () => {
  const { payment } = await payWithoutEvent();
  processor.faults.isDown = true;
  await technician.post(`${getPaymentPath(payment)}/cancel`);
  server.clock.advance(3 * DAY_MS);
  await runSweep();

  processor.faults = {};
  await runSweep();
  assert.equal((await reloadPayment(payment)).status, 'succeeded');
});

test('no transaction is open while the processor is called', async () => {
  const transactionCounts = [];
  processor.faults.beforeRequest = async () => {
    const { rows } = await sql`
      select from pg_stat_activity
      where datname = current_database() and state = 'idle in transaction'
    `.execute(server.db);
    transactionCounts.push(rows.length);
  };
  const { payment } = await createCardPayment();
  await payByCard(payment, TEST_CARDS.declined);
  await technician.post(`${getPaymentPath(payment)}/cancel`);

  assert.deepEqual(transactionCounts, [0, 0, 0]);
});

test('the adapter refuses an untrusted certificate', async () => {
  const adapter = createHttpCardProcessor(processor.settings);
  await assert.rejects(adapter.get('any'), /self-signed certificate/);
});
