import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { issueInvoice, recordCash } from '../support/billingFixtures.js';
import { parseCsv } from '../support/reportFixtures.js';
import { createTicket } from '../support/ticketFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { getButton, pressButton } from './support/controls.js';

let stack;
let admin;
let invoice;
let page;

before(async () => {
  stack = await startAcceptanceStack();
  admin = await stack.createUser({ role: 'admin' });
  const technician = await stack.createUser({ name: 'Sample Technician' });
  const ticket = await createTicket(admin, { assigneeId: technician.id });
  invoice = await issueInvoice(technician, ticket);
  await recordCash(technician, ticket, 100_00);
});
beforeEach(async () => {
  page = await stack.openPhone({ user: admin });
  await page.getByRole('tab', { name: 'Money' }).click();
});
afterEach(() => stack.closePhones());
after(() => stack.close());

test('an unpaid invoice gets a reminder in one tap', async () => {
  await pressButton(page, /^\$120\.00 owed/);
  await getButton(
    page,
    `Remind Harbour Dental about ${invoice.number}`,
  ).click();

  await page.getByText(/^Reminded/).waitFor();
});

test('a partial hand-in leaves the rest of the cash held', async () => {
  await pressButton(page, 'Handed in by Sample Technician');
  await page.getByLabel('Amount counted').fill('$60');
  await pressButton(page, 'Record hand-in');

  await page.getByText('Holds $40.00').waitFor();
});

test('the Xero export is shared with the chosen period and account code', async () => {
  await pressButton(page, 'Export for the accountant');
  await pressButton(page, 'Export, GST summary');
  await page.getByRole('radio', { name: 'Xero invoices' }).click();
  await pressButton(page, 'Period, Last month');
  await page.getByRole('radio', { name: 'This financial year' }).click();
  await getButton(page, 'Period, This financial year').waitFor();
  await page.getByLabel('Sales account code in Xero').fill('260');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share CSV'),
  ]);
  const [row] = parseCsv(await readFile(await download.path()));
  assert.deepEqual(
    [row['*InvoiceNumber'], row['*AccountCode']],
    [invoice.number, '260'],
  );
});
