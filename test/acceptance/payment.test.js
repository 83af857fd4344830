import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import {
  getAccount,
  issueInvoice,
  readPdfText,
} from '../support/billingFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import {
  fillField,
  getButton,
  pressButton,
  waitForText,
} from './support/controls.js';
import {
  addLine,
  downloadPdfText,
  logTwoHours,
  openPaymentScreen,
  pressAndWaitForResponse,
  startOnPaymentScreen,
} from './support/paymentSteps.js';

let stack;
before(async () => {
  stack = await startAcceptanceStack();
});
afterEach(() => stack.closePhones());
after(() => stack.close());

test('Check 9: Invoice and cash payment', async () => {
  const { user, ticket, page } = await startOnPaymentScreen(stack, {
    prepare: logTwoHours,
  });

  await waitForText(page, 'GST 10%$20.00');
  await waitForText(page, 'Total$220.00');
  await pressButton(page, 'Email invoice');
  const mail = await stack.smtp.waitForMail(({ recipients }) =>
    recipients.includes(ticket.customer.email),
  );
  assert.match(
    await readPdfText(mail.attachments[0].content),
    /GST 10% \$20\.00 Total \$220\.00/,
  );

  await pressButton(page, 'Take payment');
  await fillField(page, 'Cash received', '250');
  await page.getByRole('status', { name: 'Change due $30.00' }).waitFor();
  await pressAndWaitForResponse(
    page,
    'Record $220.00 cash',
    'POST',
    '/payments',
  );

  await getButton(page, /^INV-.* Paid/).waitFor();
  await page.getByRole('status', { name: 'Change due $30.00' }).waitFor();
  const { invoices, payments } = await user.get(`/tickets/${ticket.id}`);
  assert.deepEqual(
    invoices.map(({ totalCents, gstCents, status }) => [
      totalCents,
      gstCents,
      status,
    ]),
    [[220_00, 20_00, 'paid']],
  );
  assert.deepEqual(
    payments.map(payment => payment.changeCents),
    [30_00],
  );
});

test('cash and "Mark resolved" entered offline close the ticket after reconnecting', async () => {
  const { user, ticket, page } = await startOnPaymentScreen(stack, {
    prepare: issueInvoice,
  });
  await page.context().setOffline(true);

  await getButton(page, 'Record $220.00 cash').dblclick();
  await pressButton(page, 'Mark resolved');
  await waitForText(page, 'Ticket closed');
  await Promise.all([
    page.waitForResponse(response => response.request().method() === 'PATCH'),
    page.context().setOffline(false),
  ]);

  const { status, payments } = await getAccount(user, ticket);
  assert.deepEqual([status, payments.length], ['closed', 1]);
});

test('cash that the server refuses leaves the invoice unpaid', async () => {
  const { page } = await startOnPaymentScreen(stack, { prepare: issueInvoice });
  await page.route('**/payments', route =>
    route.continue({
      postData: { ...route.request().postDataJSON(), receivedCents: 1 },
    }),
  );

  await pressButton(page, 'Record $220.00 cash');

  await waitForText(page, '$220.00 cash wasn’t recorded');
  await getButton(page, /^INV-.* Unpaid/).waitFor();
});

test('cash can be recorded after the ticket was reassigned', async () => {
  const { ticket, page } = await startOnPaymentScreen(stack, {
    prepare: issueInvoice,
  });
  const admin = await stack.createUser({ role: 'admin' });
  await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });
  await waitForText(page, /You can still record money/);

  await pressAndWaitForResponse(
    page,
    'Record $220.00 cash',
    'POST',
    '/payments',
  );

  assert.equal((await getAccount(admin, ticket)).balanceCents, 0);
});

test('offline, an invoice says "Connect to send", and its lines survive a restart', async () => {
  const { page } = await startOnPaymentScreen(stack);
  await page.context().setOffline(true);
  await addLine(page, '$1,250');
  await getButton(page, 'Connect to send').waitFor();

  await page.context().setOffline(false);
  await page.reload();
  await openPaymentScreen(page);

  await waitForText(page, 'Total$1,375.00');
});

test('time that is still in the outbox is sent before its invoice', async () => {
  const { user, ticket, page } = await startOnPaymentScreen(stack);
  await page.route('**/time-entries', route => route.fulfill({ status: 503 }));
  await pressButton(page, 'Back');
  await pressButton(page, 'Log time');
  await pressButton(page, /^Save/);
  await pressButton(page, 'Payment');
  await page.getByRole('checkbox', { checked: true }).waitFor();

  await page.unroute('**/time-entries');
  await pressAndWaitForResponse(page, 'Email invoice', 'POST', '/send');

  const { invoices, timeEntries } = await getAccount(user, ticket);
  assert.equal(timeEntries[0].invoiceId, invoices[0].id);
});

test('a lost response to sending leaves nothing to invoice twice', async () => {
  const { user, page } = await startOnPaymentScreen(stack);
  await addLine(page, '68');
  await page.route('**/send', async route => {
    await user.post(new URL(route.request().url()).pathname);
    await route.abort();
  });

  await pressButton(page, 'Email invoice');

  await getButton(page, /^INV-.* Unpaid/).waitFor();
  assert.equal(await getButton(page, /^Heating element/).count(), 0);
});

test('a preview leaves out unticked time and issues nothing', async () => {
  const { user, ticket, page } = await startOnPaymentScreen(stack, {
    prepare: logTwoHours,
  });
  await page.getByRole('checkbox').click();
  await addLine(page, '68');

  assert.match(
    await downloadPdfText(page, 'Preview'),
    /DRAFT.* Total \$74\.80/,
  );
  assert.equal((await getAccount(user, ticket)).balanceCents, 0);
});

test('an invoice for a customer with no email address is shared as a PDF', async () => {
  const { page } = await startOnPaymentScreen(stack, {
    prepare: logTwoHours,
    customer: { email: '', phone: '0491 570 156' },
  });

  await pressButton(page, 'Issue invoice');

  assert.match(
    await downloadPdfText(page, 'Share PDF'),
    /Tax Invoice INV-.* Total \$220\.00/,
  );
});

test('a mistyped bank transfer is reversed from the invoice’s screen', async () => {
  const { user, ticket, page } = await startOnPaymentScreen(stack, {
    prepare: issueInvoice,
  });
  await page.getByRole('tab', { name: 'Invoice' }).click();
  await pressButton(page, /^INV-/);
  await pressButton(page, 'Record payment');
  await pressButton(page, 'Bank transfer');
  await fillField(page, 'Amount', '2200');
  await pressButton(page, 'Save payment');
  await waitForText(page, 'Overpaid by $1,980.00');

  await pressButton(page, /^Bank transfer \$/);
  await pressButton(page, 'Recorded by mistake');
  await fillField(page, 'Reason', 'An extra zero');
  await pressAndWaitForResponse(page, 'Reverse payment', 'POST', '/reverse');

  assert.equal((await getAccount(user, ticket)).balanceCents, 220_00);
});
