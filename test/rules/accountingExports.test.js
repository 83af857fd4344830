import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRangePresets } from '@kelpie/rules/reports/accountingExports';

const PRESET_CASES = [
  ['2027-01-09', 'Last month', '2026-12-01', '2026-12-31'],
  ['2028-03-31', 'Last month', '2028-02-01', '2028-02-29'],
  ['2027-01-09', 'This month', '2027-01-01', '2027-01-31'],
  ['2027-02-28', 'Last BAS quarter', '2026-10-01', '2026-12-31'],
  ['2027-06-30', 'This BAS quarter', '2027-04-01', '2027-06-30'],
  ['2027-06-30', 'This financial year', '2026-07-01', '2027-06-30'],
  ['2027-07-01', 'This financial year', '2027-07-01', '2028-06-30'],
  ['2027-07-01', 'Last financial year', '2026-07-01', '2027-06-30'],
];

for (const [today, label, from, to] of PRESET_CASES) {
  test(`on ${today}, "${label}" is ${from} to ${to}`, () => {
    assert.deepEqual(
      listRangePresets(today).find(preset => preset.label === label),
      { label, from, to },
    );
  });
}
