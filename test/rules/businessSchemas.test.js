import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  businessEditSchema,
  businessFormSchema,
  toBusinessFormValues,
} from '@kelpie/rules/business/businessSchemas';
import { fc } from '../support/property.js';

const BUSINESS = {
  name: 'Pipes & Wires',
  abn: '51824753556',
  address: '8 Example Lane',
  phone: '0491 570 156',
  timeZone: 'Australia/Sydney',
  hourlyRateCents: 12_550,
  paymentTermsDays: 14,
  bankAccountName: 'Pipes & Wires',
  bankBsb: '062000',
  bankAccountNumber: '01234567',
};

const TYPED_VALUES = [
  ['abn', '51 824 753 556'],
  ['abn', 'ABN: 51\u00a0824\u00a0753\u00a0556'],
  ['bankBsb', '062–000'],
  ['bankAccountNumber', '0123 4567'],
  ['hourlyRateCents', '$125.5'],
  ['paymentTermsDays', ' 14 days'],
];

for (const [field, text] of TYPED_VALUES) {
  test(`${field} is accepted as "${text}"`, () => {
    const values = { ...toBusinessFormValues(BUSINESS), [field]: text };

    assert.deepEqual(businessFormSchema.parse(values), BUSINESS);
  });
}

test('an ABN with any one wrong digit is refused', () => {
  fc.assert(
    fc.property(fc.nat(10), fc.integer({ min: 1, max: 9 }), (index, offset) => {
      const digits = [...BUSINESS.abn];
      digits[index] = (Number(digits[index]) + offset) % 10;

      assert.equal(
        businessEditSchema.safeParse({ abn: digits.join('') }).success,
        false,
      );
    }),
  );
});

test('a valid ABN with an extra digit is refused', () => {
  assert.equal(
    businessEditSchema.safeParse({ abn: `${BUSINESS.abn}0` }).success,
    false,
  );
});
