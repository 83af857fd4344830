import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import {
  choosePickerOption,
  fillField,
  getButton,
  openTab,
  pressButton,
  waitForText,
} from './support/controls.js';
import { chooseCsvFile, openImport } from './support/importSteps.js';
import { pressAndWaitForResponse } from './support/paymentSteps.js';
import { chooseMenuItem, getTicketCard } from './support/ticketScreens.js';
import { chooseDateTime, waitForEntryResponse } from './support/timeLogPage.js';

const NOW = '2027-01-06T15:00:00+11:00';
const SUBJECT = 'No hot water';

const stack = await startAcceptanceStack();
after(() => stack.close());

async function openPhone(user) {
  const phone = await stack.openPhone({ user });
  await phone.clock.setSystemTime(stack.clock.now());
  return phone;
}

async function importCustomersAndPrices(phone) {
  await openImport(phone, 'Customers');
  await chooseCsvFile(phone, [
    'Name,Email,Phone,Address,Suburb',
    'Harbour Dental,desk@harbour.example,491570006,12 Sample St,Balmain',
  ]);
  await pressButton(phone, 'Import 1 customer');
  await pressButton(phone, 'Import another file');

  await openTab(phone, 'Price list');
  await chooseCsvFile(phone, [
    'Code,Description,Price ex GST',
    'CALL,Call-out fee,90.00',
    'EL-36,Heating element 3.6 kW,68.45',
  ]);
  await pressButton(phone, 'Import 2 items');
  await pressButton(phone, 'Done');
}

async function createPhonedInJob(phone, assignee) {
  await openTab(phone, 'Tickets');
  await pressButton(phone, 'New ticket');
  await fillField(phone, 'Customer name', 'harb');
  await pressButton(phone, /^Harbour Dental Balmain/);
  await fillField(phone, 'Subject', SUBJECT);
  await choosePickerOption(phone, 'Assignee', assignee.name);
  await pressAndWaitForResponse(phone, 'Create ticket', 'POST', '/tickets');
  await pressButton(phone, 'Back');
}

async function emailQuote(phone) {
  await chooseMenuItem(phone, 'Write a quote');
  await pressButton(phone, 'Add line item');
  await fillField(phone, 'Description', 'call');
  await pressButton(phone, /^Call-out fee/);
  await pressButton(phone, 'Save line');

  await pressButton(phone, 'Add line item');
  await fillField(phone, 'Description', 'Supply and fit two elements');
  await fillField(phone, 'Unit price before GST', '415.55');
  await pressButton(phone, 'Save line');

  await pressButton(phone, 'Email quote');
  await phone.getByRole('heading', { name: 'QUO-2027-0001' }).waitFor();
  await pressButton(phone, 'Back');
}

async function acceptQuoteFromEmail(browser) {
  const mail = await stack.smtp.waitForMail(({ subject }) =>
    subject.includes('QUO-2027-0001'),
  );
  const page = await browser.newPage();
  await page.setContent(mail.html);
  await page.getByRole('link', { name: 'Accept or decline' }).click();
  await pressButton(page, 'Accept quote');
  await page.getByRole('heading', { name: 'Quote accepted' }).waitFor();
}

async function bookVisit(phone) {
  await chooseMenuItem(phone, 'Book a visit');
  await pressAndWaitForResponse(phone, 'Save visit', 'PATCH', '');
}

async function recordParts(phone) {
  await chooseMenuItem(phone, 'Add a part');
  await pressButton(phone, /^Heating element/);
  await fillField(phone, 'Quantity', '2');
  await pressButton(phone, 'Save part');

  await pressButton(phone, 'Add an unlisted part');
  await fillField(phone, 'Description', 'Gasket');
  await fillField(phone, 'Unit price before GST', '7.20');
  await pressButton(phone, 'Save part');

  await pressButton(phone, /^Call-out fee/);
  await pressButton(phone, 'Save part');
  await pressButton(phone, 'Remove Call-out fee');
  await pressButton(phone, 'Remove part');
  await pressButton(phone, 'Back');
}

async function recordWorkOffline(phone) {
  await phone.context().setOffline(true);
  await recordParts(phone);
  await pressButton(phone, 'Log time');
  await chooseDateTime(phone, 'Start', '09:00');
  await chooseDateTime(phone, 'End', '11:50');
  await pressButton(phone, 'Save time');
  await waitForText(phone, '2 h 50 m logged');
  await Promise.all([
    waitForEntryResponse(phone),
    phone.context().setOffline(false),
  ]);
}

async function takeCash(phone, amount) {
  await pressButton(phone, 'Take payment');
  await fillField(phone, 'Amount', amount);
  await pressAndWaitForResponse(
    phone,
    `Record $${amount} cash`,
    'POST',
    '/payments',
  );
}

async function recordBalanceByTransfer(phone) {
  await pressButton(phone, /^INV-2027-0001 .* Part paid/);
  await pressButton(phone, 'Record payment');
  await pressButton(phone, 'Bank transfer');
  await pressAndWaitForResponse(phone, 'Save payment', 'POST', '/payments');
}

/** Approves the week, and resolves to the CSV's lines below its header. */
async function exportPayroll(phone) {
  await openTab(phone, 'Timesheet');
  await pressButton(phone, 'Team week and payroll');
  await pressButton(phone, 'Approve all');
  await pressAndWaitForResponse(phone, 'Approve and lock', 'POST', '/approve');
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    pressButton(phone, 'Share payroll CSV'),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  return text.trim().split('\r\n').slice(1);
}

test('a week runs from the first import to the payroll export', async () => {
  stack.clock.setTime(NOW);
  const admin = await stack.createUser({ role: 'admin' });
  const technician = await stack.createUser({ name: 'Sam Taylor' });
  const officePhone = await openPhone(admin);
  const phone = await openPhone(technician);

  await importCustomersAndPrices(officePhone);
  await createPhonedInJob(officePhone, technician);
  const { items } = await admin.get('/tickets?tab=all');
  const getTicket = () => admin.get(`/tickets/${items[0].id}`);

  await getTicketCard(phone, { subject: SUBJECT })
    .filter({ hasText: 'Harbour Dental' })
    .click();
  await emailQuote(phone);
  await acceptQuoteFromEmail(phone.context().browser());
  await getButton(phone, /QUO-2027-0001 .* Accepted/).waitFor();

  await bookVisit(phone);
  assert.equal((await getTicket()).status, 'scheduled');

  await recordWorkOffline(phone);
  assert.deepEqual(
    (await getTicket()).parts.map(part => [
      part.description,
      part.qty,
      part.unitCents,
    ]),
    [
      ['Heating element 3.6 kW', 2, 68_45],
      ['Gasket', 1, 7_20],
    ],
  );
  assert.equal((await admin.get('/reports/uninvoiced-work')).items.length, 1);

  await pressButton(phone, 'Payment');
  await pressAndWaitForResponse(
    phone,
    'Email invoice for $556.11',
    'POST',
    '/invoice',
  );
  assert.deepEqual((await admin.get('/reports/uninvoiced-work')).items, []);

  await takeCash(phone, '200.00');
  await recordBalanceByTransfer(phone);
  await pressAndWaitForResponse(phone, 'Mark resolved', 'PATCH', '');

  const { status, invoices, payments } = await getTicket();
  assert.equal(status, 'closed');
  assert.deepEqual(
    invoices.map(invoice => [
      invoice.status,
      invoice.subtotalCents,
      invoice.gstCents,
      invoice.totalCents,
    ]),
    [['paid', 505_55, 50_56, 556_11]],
  );
  assert.deepEqual(
    payments.map(({ method, amountCents }) => [method, amountCents]),
    [
      ['cash', 200_00],
      ['bank_transfer', 356_11],
    ],
  );

  assert.deepEqual(await exportPayroll(officePhone), [
    'Sam Taylor,Employee,2027-01-06,09:00,11:50,170,2.8333,Yes,1,,Approved',
  ]);
});
