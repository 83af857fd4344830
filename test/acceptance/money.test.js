import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { issueInvoice, recordCash } from '../support/billingFixtures.js';
import { createTicket } from '../support/fixtures.js';
import { parseCsv } from '../support/reportFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { getButton } from './support/ticketScreens.js';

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
  await getButton(page, /^\$120\.00 owed/).click();
  await getButton(
    page,
    `Remind Harbour Dental about ${invoice.number}`,
  ).click();

  await page.getByText(/^Reminded/).waitFor();
});

test('a partial hand-in leaves the rest of the cash held', async () => {
  await getButton(page, 'Handed in by Sample Technician').click();
  await page.getByLabel('Amount counted').fill('$60');
  await getButton(page, 'Record hand-in').click();

  await page.getByText('Holds $40.00').waitFor();
});

test('the Xero export is shared with the chosen period and account code', async () => {
  await getButton(page, 'Export for the accountant').click();
  await getButton(page, 'Export, GST summary').click();
  await page.getByRole('radio', { name: 'Xero invoices' }).click();
  await getButton(page, 'Period, Last month').click();
  await page.getByRole('radio', { name: 'This financial year' }).click();
  await getButton(page, 'Period, This financial year').waitFor();
  await page.getByLabel('Sales account code in Xero').fill('260');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share CSV').click(),
  ]);
  const [row] = parseCsv(await readFile(await download.path()));
  assert.deepEqual(
    [row['*InvoiceNumber'], row['*AccountCode']],
    [invoice.number, '260'],
  );
});
