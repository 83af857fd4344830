import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MAX_PRICE_ITEM_COUNT } from '@kelpie/rules/billing/priceList';
import { postCsv } from '../../support/importFixtures.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });
beforeEach(() => server.db.deleteFrom('priceItems').execute());

const importLines = (lines, query = '') =>
  postCsv(admin, `/price-items/import${query}`, lines);

async function listItems() {
  const { items } = await admin.get('/price-items');
  return items.map(item => [item.code, item.description, item.unitCents]);
}

test('Xero’s item export gives the sales prices of active items that carry GST', async () => {
  await importLines([
    '*ItemCode,ItemName,PurchasesDescription,PurchasesUnitPrice,SalesDescription,SalesUnitPrice,SalesTaxRate,Status',
    'EL36,Element,Trade element,41.0000,Supply an element,68.5000,GST on Income,Active',
    'CALL,,,,Call-out fee,90.0000,GST on Income,Active',
    'RAG,Rags,Rags,5.0000,,,,Active',
    'OLD,Old valve,,,,10.0000,GST on Income,Archived',
    'FEE,Permit,,,,55.0000,GST Free Income,Active',
  ]);

  assert.deepEqual(await listItems(), [
    ['CALL', 'Call-out fee', 9000],
    ['EL36', 'Element', 6850],
  ]);
});

for (const [cell, expectedCents] of [
  ['$1,250.50', 125_050],
  ['1250,5', 125_050],
  ['1.250,50', 125_050],
  ['1\u00a0250,50 $', 125_050],
  ['AUD 90', 9000],
  ['1.0050', 101],
  ['0', 0],
]) {
  test(`the price ${cell} is ${expectedCents} cents`, async () => {
    await importLines(['Item;Price', `Tap;${cell}`]);

    assert.deepEqual(await listItems(), [['', 'Tap', expectedCents]]);
  });
}

for (const [cell, expectedReason] of [
  ['1,250', /“1,250” could be \$1,250.00 or \$1.25/],
  ['POA', /“POA” can’t be used/],
  ['-5', /“-5” can’t be used/],
  ['2000000', /\$1,000,000.00 or less/],
]) {
  test(`the price ${cell} is skipped with the cause`, async () => {
    const { rows } = await importLines(['Item;Price', `Tap;${cell}`]);

    assert.match(rows[0].reason, expectedReason);
  });
}

test('the other prices decide an ambiguous decimal mark', async () => {
  await importLines(['Item;Price', 'Heater;1.250', 'Tap;9,50']);

  assert.deepEqual((await listItems())[0], ['', 'Heater', 125_000]);
});

test('a price that an unquoted comma splits is not imported', async () => {
  const { rows } = await importLines(['Item,Price', 'Heater,1,250.00']);

  assert.match(rows[0].reason, /more cells than there are headings/);
});

test('a total row is not an item', async () => {
  await importLines(['Item,Price', 'Tap,20', 'Total,20']);

  assert.deepEqual(await listItems(), [['', 'Tap', 2000]]);
});

for (const [heading, query, expectedCents] of [
  ['Price', '', 11_000],
  ['Price', '?pricesIncludeGst=true', 10_000],
  ['Price (incl. GST)', '', 10_000],
  ['SELL PRICE EX GST', '?pricesIncludeGst=true', 11_000],
]) {
  test(`$110 under ${heading}${query} is ${expectedCents} cents before GST`, async () => {
    await importLines([`Item,${heading}`, 'Tap,110'], query);

    assert.deepEqual(await listItems(), [['', 'Tap', expectedCents]]);
  });
}

test('items are matched by code or, without one, by description', async () => {
  await importLines(['Code,Name,Price', 'A1,Tap,10', 'A2,Tap,20', ',Valve,5']);

  await importLines(['Code,Name,Price', 'a2,Mixer,0', 'V1,Valve,6']);

  assert.deepEqual(await listItems(), [
    ['A2', 'Mixer', 0],
    ['A1', 'Tap', 1000],
    ['V1', 'Valve', 600],
  ]);
});

test('a second import leaves the list’s revision alone', async () => {
  const lines = ['Code,Name,Price', 'A1,Tap,10', ',Valve,5'];
  const revisionQuery = server.db
    .selectFrom('listRevisions')
    .select('revision')
    .where('name', '=', 'priceItems');
  await importLines(lines);
  const expected = await revisionQuery.executeTakeFirstOrThrow();

  await importLines(lines);

  assert.deepEqual(await revisionQuery.executeTakeFirstOrThrow(), expected);
});

test('a preview refuses more items than the list can hold', async () => {
  await importLines(['Item,Price', 'Tap,20']);
  const rows = Array.from(
    { length: MAX_PRICE_ITEM_COUNT },
    (_, index) => `Item ${index},1`,
  );

  const { code } = await importLines(['Item,Price', ...rows], '?preview=true');

  assert.equal(code, 'too_many_price_items');
});
