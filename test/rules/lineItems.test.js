import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cashFormSchema,
  lineFormSchema,
} from '@kelpie/rules/billing/billingFormSchemas';
import {
  buildTimeLine,
  calculateTotals,
  priceLine,
} from '@kelpie/rules/billing/lineItems';

const LINE_FORM = {
  description: 'Pipe',
  qty: '1',
  unitCents: '20',
  isDiscount: false,
};

function getErrorMessage(schema, values) {
  return schema.safeParse(values).error.issues[0].message;
}

test('0.29 × $14.50 is $4.21', () => {
  assert.equal(priceLine({ qty: 0.29, unitCents: 14_50 }).amountCents, 4_21);
});

test('a discount rounds away from zero', () => {
  assert.equal(priceLine({ qty: 0.29, unitCents: -14_50 }).amountCents, -4_21);
});

test('50 minutes at $100 is $83.33', () => {
  const line = buildTimeLine(
    { minutes: 50, start: '2027-01-05T00:00:00Z' },
    { hourlyRateCents: 100_00, timeZone: 'Australia/Sydney' },
  );
  assert.equal(line.amountCents, 83_33);
});

test('three lines of $10.05 carry $3.02 GST', () => {
  assert.deepEqual(calculateTotals(Array(3).fill({ amountCents: 10_05 })), {
    subtotalCents: 30_15,
    gstCents: 3_02,
    totalCents: 33_17,
  });
});

test('the line form outputs numbers', () => {
  assert.deepEqual(
    lineFormSchema.parse({ ...LINE_FORM, qty: ' .5 ', unitCents: '$1,250' }),
    {
      description: 'Pipe',
      qty: 0.5,
      unitCents: 1250_00,
    },
  );
});

test('a discount is negative with or without a typed minus sign', () => {
  for (const unitCents of ['20', '-20']) {
    assert.equal(
      lineFormSchema.parse({ ...LINE_FORM, unitCents, isDiscount: true })
        .unitCents,
      -20_00,
    );
  }
});

test('the line form refuses a quantity with a comma, and reports no other field', () => {
  const { issues } = lineFormSchema.safeParse({
    ...LINE_FORM,
    qty: '1,5',
  }).error;
  assert.deepEqual(
    issues.map(issue => issue.message),
    ['Enter a quantity like 2 or 1.5'],
  );
});

test('the cash form reads an empty received field as the exact amount', () => {
  const cash = cashFormSchema.parse({
    amountCents: '220',
    receivedCents: ' ',
    emailReceipt: false,
  });
  assert.equal(cash.receivedCents, 220_00);
});

test('the cash form refuses less cash than the amount', () => {
  assert.equal(
    getErrorMessage(cashFormSchema, {
      amountCents: '220',
      receivedCents: '200',
      emailReceipt: false,
    }),
    'Cash received must be at least the amount',
  );
});

test('the cash form reports an invalid amount on that field only', () => {
  for (const amountCents of ['', '0', '2,20']) {
    const { issues } = cashFormSchema.safeParse({
      amountCents,
      receivedCents: '',
      emailReceipt: false,
    }).error;
    assert.deepEqual(
      issues.flatMap(issue => issue.path),
      ['amountCents'],
    );
  }
});
