import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Papa from 'papaparse';
import { buildCsv } from '../../../server/exports/csv.js';

const COLUMNS = { Value: value => value, Unit: () => 'each' };

function writeAndReadCell(value) {
  return Papa.parse(buildCsv(COLUMNS, [value]), { header: true }).data[0].Value;
}

describe('buildCsv', () => {
  test('writes a byte order mark, the headings and CRLF line endings', () => {
    assert.equal(
      buildCsv(COLUMNS, ['Nguyễn']),
      '\ufeffValue,Unit\r\nNguyễn,each\r\n',
    );
  });

  test('writes only the headings for no records', () => {
    assert.equal(buildCsv(COLUMNS, []), '\ufeffValue,Unit\r\n');
  });

  test('writes null as an empty cell', () => {
    assert.equal(writeAndReadCell(null), '');
  });

  for (const formula of [
    '=1+1',
    '+1+1',
    '-1+1',
    '@SUM(A1)',
    ' =1',
    '\t1',
    '=1\n+2',
    '-1\n+2',
  ]) {
    test(`escapes the formula ${JSON.stringify(formula)}`, () => {
      assert.equal(writeAndReadCell(formula), `'${formula}`);
    });
  }

  for (const value of ['-12.50', -3, 'Tap, "mixer"\nand washer']) {
    test(`keeps ${JSON.stringify(value)} unchanged`, () => {
      assert.equal(writeAndReadCell(value), String(value));
    });
  }
});
