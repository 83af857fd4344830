import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MAX_AMOUNT_CENTS,
  formatCents,
  formatDecimal,
  parseAmount,
  scaleCents,
} from '@kelpie/rules/billing/money';
import { fc } from '../support/property.js';

const anyCents = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });

const VALID_AMOUNTS = [
  ['$1,250', 1250_00],
  ['1250.5', 1250_50],
  [' 250 ', 250_00],
  ['$ 250.', 250_00],
  ['A$1,000,000.00', 1_000_000_00],
  ['.5', 50],
  ['19.99', 19_99],
  ['-$20', -20_00],
  ['-0', 0],
];
const INVALID_AMOUNTS = [
  '',
  '$',
  '.',
  '1,25',
  '0,500',
  '1.250',
  '1.250,50',
  '12,34,567',
  '2 50',
  '1e3',
  '0x10',
  'ten',
  '9'.repeat(30),
];

for (const [text, expectedCents] of VALID_AMOUNTS) {
  test(`parseAmount reads "${text}" as ${expectedCents} cents`, () => {
    assert.equal(parseAmount(text), expectedCents);
  });
}

for (const text of INVALID_AMOUNTS) {
  test(`parseAmount refuses "${text}"`, () => {
    assert.equal(parseAmount(text), null);
  });
}

test('formatCents groups thousands and puts the sign first', () => {
  assert.deepEqual([0, 5, 1250_50, -1_234_567_89].map(formatCents), [
    '$0.00',
    '$0.05',
    '$1,250.50',
    '-$1,234,567.89',
  ]);
});

test('a formatted amount parses to the same cents', () => {
  fc.assert(
    fc.property(anyCents, cents => {
      assert.equal(parseAmount(formatCents(cents)), cents);
      assert.equal(parseAmount(formatDecimal(cents)), cents);
    }),
  );
});

test('scaleCents rounds a half away from zero', () => {
  assert.deepEqual(
    [15, 25, -15, -25, -4].map(cents => scaleCents(cents, 1, 10)),
    [2, 3, -2, -3, 0],
  );
});

test('scaleCents is within half a cent of the exact result', () => {
  const anyFactor = fc.integer({ min: 1, max: 10_000 });
  fc.assert(
    fc.property(
      anyCents,
      anyFactor,
      anyFactor,
      (cents, numerator, denominator) => {
        const error =
          BigInt(scaleCents(cents, numerator, denominator)) *
            BigInt(denominator) -
          BigInt(cents) * BigInt(numerator);
        assert.ok(2 * Math.abs(Number(error)) <= denominator);
      },
    ),
  );
});
