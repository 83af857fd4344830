import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchPriceItems } from '@kelpie/rules/billing/priceList';

const ELEMENT = { code: 'EL-36', description: 'Heating element 3.6 kW' };
const VALVE = { code: '', description: 'Ball valve 1/2"' };

for (const [query, expectedItems] of [
  [' ', [ELEMENT, VALVE]],
  ['el-36', [ELEMENT]],
  ['3.6  HEATING ', [ELEMENT]],
  ['1/2”', [VALVE]],
  ['heating valve', []],
]) {
  test(`a search for "${query}" matches ${expectedItems.length} of 2 items`, () => {
    assert.deepEqual(searchPriceItems([ELEMENT, VALVE], query), expectedItems);
  });
}

test('a description that starts with the query is listed first', () => {
  const cap = { code: '', description: 'Valve cap' };
  assert.deepEqual(searchPriceItems([VALVE, cap], 'valve'), [cap, VALVE]);
});
