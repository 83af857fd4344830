import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { pressButton } from './support/controls.js';
import { chooseCsvFile, openImport } from './support/importSteps.js';

const stack = await startAcceptanceStack();
const admin = await stack.createUser({ role: 'admin' });
afterEach(() => stack.closePhones());
after(() => stack.close());

test('an admin sees why a row is skipped, then imports the rest', async () => {
  const page = await stack.openPhone({ user: admin });
  await openImport(page, 'Customers');
  await chooseCsvFile(page, [
    'Name,Phone',
    'Harbour Dental,491570006',
    'Bayview Motel,4.92E+08',
  ]);

  await pressButton(page, 'See why');
  await page.getByText('“4.92E+08” was shortened').waitFor();
  await pressButton(page, 'Import 1 customer');
  await page.getByText('1 customer imported').waitFor();

  const { items } = await admin.get('/customers');
  assert.deepEqual(
    items.map(customer => customer.phone),
    ['0491570006'],
  );
});

test('the GST choice in the preview applies to the import', async () => {
  const page = await stack.openPhone({ user: admin });
  await openImport(page, 'Price list');
  await chooseCsvFile(page, ['Item,Price', 'Call-out fee,99']);

  await page.getByRole('switch', { name: 'include GST' }).click();
  await page.getByText('$90.00 before GST').waitFor();
  await pressButton(page, 'Import 1 item');
  await page.getByText('1 item imported').waitFor();

  const { items } = await admin.get('/price-items');
  assert.equal(items[0].unitCents, 9000);
});
