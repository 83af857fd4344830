import { z } from 'zod';
import {
  bankPaymentSchema,
  reasonSchema,
  refundSchema,
  requireEnoughCash,
} from './billingSchemas.js';
import { createLineSchema, quantityTextSchema } from './lineItems.js';
import {
  createAmountTextSchema,
  positiveCentsSchema,
  signedCentsSchema,
} from './money.js';

// Each schema takes a form's typed text and outputs the fields of its request.

const amountTextSchema = createAmountTextSchema(positiveCentsSchema);

export const lineFormSchema = createLineSchema({
  qty: quantityTextSchema,
  unitCents: createAmountTextSchema(signedCentsSchema),
  isDiscount: z.boolean(),
}).transform(({ isDiscount, ...line }) =>
  isDiscount ? { ...line, unitCents: -Math.abs(line.unitCents) } : line,
);

/** An empty `receivedCents` means the exact amount. */
export const cashFormSchema = requireEnoughCash(
  z
    .object({
      amountCents: amountTextSchema,
      receivedCents: z.preprocess(
        text => text.trim() || null,
        amountTextSchema.nullable(),
      ),
      emailReceipt: z.boolean(),
    })
    .transform(cash => ({
      ...cash,
      receivedCents: cash.receivedCents ?? cash.amountCents,
    })),
);

export const bankPaymentFormSchema = bankPaymentSchema.extend({
  amountCents: amountTextSchema,
});

export const refundFormSchema = refundSchema.extend({
  amountCents: amountTextSchema,
});

export const adjustmentFormSchema = reasonSchema.extend({
  sign: z.literal([-1, 1]),
  amountCents: amountTextSchema,
});
