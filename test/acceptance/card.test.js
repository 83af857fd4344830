import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { TEST_CARDS } from '../../dev/cardProcessor/ledger.js';
import { getAccount, issueInvoice } from '../support/billingFixtures.js';
import { findPayNowUrl } from '../support/cardFixtures.js';
import { createTicket } from '../support/ticketFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import {
  fillField,
  getButton,
  pressButton,
  waitForText,
} from './support/controls.js';
import {
  openPaymentScreen,
  startOnPaymentScreen,
} from './support/paymentSteps.js';

let stack;
before(async () => {
  stack = await startAcceptanceStack();
  // A real hosted page is on another origin, which our pages' CSP must allow.
  stack.processor.pageOrigin = stack.processor.settings.url;
});
afterEach(() => stack.closePhones());
after(() => stack.close());

function openCardTab(page) {
  return page.getByRole('tab', { name: 'Card' }).click();
}

async function scanQrCode(page) {
  await page.getByRole('img', { name: /^QR code/ }).waitFor();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

function openCustomerPhone(url) {
  // The stand-in processor's certificate is self-signed.
  return stack.openPhone({ url, ignoreHTTPSErrors: true });
}

async function submitCard(customerPage, cardNumber) {
  await fillField(customerPage, 'Card number', cardNumber);
  await pressButton(customerPage, 'Pay $220.00');
}

test('Check 10: Card payment', async () => {
  const { user, ticket, page } = await startOnPaymentScreen(stack, {
    prepare: issueInvoice,
  });
  await openCardTab(page);
  await pressButton(page, 'Show QR code');
  const customerPage = await openCustomerPhone(await scanQrCode(page));
  assert.equal(await page.getByRole('textbox').count(), 0);

  await submitCard(customerPage, TEST_CARDS.declined);
  await waitForText(page, 'Declined');
  await submitCard(customerPage, TEST_CARDS.approved);

  await waitForText(customerPage, 'Thank you');
  await waitForText(page, 'Card payment succeeded');
  await getButton(page, 'Mark resolved').waitFor();
  const { payments, invoices } = await getAccount(user, ticket);
  assert.deepEqual(
    [...payments, ...invoices].map(({ status }) => status),
    ['succeeded', 'paid'],
  );
});

test('reopening the app shows the same card payment', async () => {
  const { page } = await startOnPaymentScreen(stack, { prepare: issueInvoice });
  await openCardTab(page);
  await pressButton(page, 'Show QR code');
  const payUrl = await scanQrCode(page);

  await page.reload();
  await openPaymentScreen(page);
  await openCardTab(page);
  assert.equal(await scanQrCode(page), payUrl);
});

test('a customer pays from the invoice email', async () => {
  const user = await stack.createUser();
  const ticket = await createTicket(user, { assigneeId: user.id });
  await issueInvoice(user, ticket);
  const mail = await stack.smtp.waitForMail(({ recipients }) =>
    recipients.includes(ticket.customer.email),
  );

  const customerPage = await openCustomerPhone(findPayNowUrl(mail));
  await pressButton(customerPage, 'Pay $220.00 by card');
  await submitCard(customerPage, TEST_CARDS.approved);

  await waitForText(customerPage, 'Thank you');
  assert.equal((await getAccount(user, ticket)).balanceCents, 0);
});
