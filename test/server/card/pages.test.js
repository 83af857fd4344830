import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@kelpie/rules/dates/duration';
import {
  getAccount,
  issueInvoice,
  readPdfText,
  recordCash,
  setUpBusiness,
  voidInvoice,
} from '../../support/billingFixtures.js';
import { findPayNowUrl } from '../../support/cardFixtures.js';
import { assertRefused } from '../billing/startBillingServer.js';
import { startCardServer } from './startCardServer.js';

const {
  server,
  processor,
  admin,
  technician,
  createAssignedTicket,
  deliverMails,
  createInvoice,
  createCardPayment,
  payByCard,
  getHostedPayment,
} = await startCardServer();

async function requestPage(url, method = 'GET') {
  const { status, headers, body } = await server.anonymous.request(
    method,
    new URL(url).pathname,
  );
  return { status, location: headers.get('location'), html: body.toString() };
}

async function getEmailedUrl(ticket) {
  const [mail] = await deliverMails(ticket);
  return findPayNowUrl(mail);
}

function removeProcessor(testContext) {
  server.services.cardProcessor = undefined;
  testContext.after(() => {
    server.services.cardProcessor = processor.adapter;
  });
}

test('the short link leads to the hosted page', async () => {
  const { payment } = await createCardPayment();
  const { location } = await requestPage(payment.payUrl);

  assert.match(payment.payUrl, /^https:\/\/jobs\.example\/pay\/[\w-]{22}$/);
  assert.equal(new URL(location).origin, processor.pageOrigin);
});

test('the short link of a cancelled payment offers what is now owing', async () => {
  const { ticket, payment } = await createCardPayment();
  await recordCash(technician, ticket, 20_00);
  const { location } = await requestPage(payment.payUrl);

  const { html } = await requestPage(location);
  assert.match(html, /This payment link has closed/);
  assert.ok(html.includes(await getEmailedUrl(ticket)));
});

test('the return page thanks a customer who arrives before the event', async () => {
  const { payment } = await createCardPayment();
  processor.faults.holdsEvents = true;
  const { returnUrl } = await payByCard(payment);
  assert.match((await requestPage(returnUrl)).html, /Thank you/);
});

test('opening the return page does not pay', async () => {
  const { ticket, payment } = await createCardPayment();
  const { html } = await requestPage(getHostedPayment(payment).returnUrl);

  assert.match(html, /Waiting for confirmation/);
  assert.equal((await getAccount(admin, ticket)).balanceCents, 220_00);
});

test('following the Pay now link opens no payment', async () => {
  const { ticket } = await createInvoice();
  const { html } = await requestPage(await getEmailedUrl(ticket));

  assert.match(html, /Pay \$220\.00 by card/);
  assert.deepEqual((await getAccount(admin, ticket)).payments, []);
});

test('the invoice’s PDF has the Pay now link', async () => {
  const { ticket } = await createInvoice();
  const [mail] = await deliverMails(ticket);
  const text = await readPdfText(mail.attachments[0].content);
  assert.ok(text.includes(findPayNowUrl(mail)));
});

test('Pay now replaces a payment that has expired', async () => {
  const { ticket } = await createCardPayment();
  server.clock.advance(20 * DAY_MS);
  const { location } = await requestPage(await getEmailedUrl(ticket), 'POST');

  const { payments } = await getAccount(admin, ticket);
  assert.deepEqual(
    payments.map(({ status }) => status),
    ['failed', 'pending'],
  );
  assert.ok(location.includes(payments[1].processorRef));
});

const SETTLEMENTS = {
  paid: ({ ticket }) => recordCash(technician, ticket, 220_00),
  void: ({ invoice }) => voidInvoice(technician, invoice),
};

for (const [status, settleInvoice] of Object.entries(SETTLEMENTS)) {
  test(`Pay now opens no payment for a ${status} invoice`, async () => {
    const records = await createInvoice();
    const url = await getEmailedUrl(records.ticket);
    await settleInvoice(records);

    assert.equal((await requestPage(url, 'POST')).location, url);
    assert.match((await requestPage(url)).html, /nothing to pay/);
  });
}

test('Pay now explains that the processor is down', async () => {
  const { ticket } = await createInvoice();
  processor.faults.isDown = true;
  const { status, html } = await requestPage(
    await getEmailedUrl(ticket),
    'POST',
  );

  assert.equal(status, 503);
  assert.match(html, /<p>Card payments aren’t available right now/);
});

test('a wrong token gets a page that says so', async () => {
  for (const path of ['%00', 'a'.repeat(22), `invoice/${'a'.repeat(32)}`]) {
    const { status, html } = await requestPage(`${server.url}/pay/${path}`);
    assert.equal(status, 404);
    assert.match(html, /This link doesn’t work/);
  }
});

test('users’ text stays text on the page', async () => {
  await setUpBusiness(admin, { name: '<i>Bayside</i>' });
  const ticket = await createAssignedTicket({ subject: '<i>Leak</i>' });
  await issueInvoice(technician, ticket);

  const { html } = await requestPage(await getEmailedUrl(ticket));
  assert.match(html, /&lt;i&gt;Leak/);
  assert.doesNotMatch(html, /<i>/);
});

test('with no processor, the invoice email has no Pay now link', async testContext => {
  removeProcessor(testContext);
  const { ticket } = await createInvoice();
  assert.equal(await getEmailedUrl(ticket), undefined);
});

test('with no processor, a card payment is refused', async testContext => {
  removeProcessor(testContext);
  const { ticket } = await createInvoice();
  await assertRefused(
    technician,
    `/tickets/${ticket.id}/payments`,
    { method: 'card' },
    'no_card_processor',
  );
});
