import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../fields.js';
import { MAX_LINE_COUNT, linesSchema } from './lineItems.js';
import { positiveCentsSchema, signedCentsSchema } from './money.js';

export const reasonSchema = z.object({
  reason: createTextSchema(500, 'Enter the reason'),
});

export const draftInvoiceSchema = z.object({
  id: idSchema.optional(),
  timeEntryIds: z
    .array(idSchema)
    .max(MAX_LINE_COUNT, `Choose ${MAX_LINE_COUNT} time entries or fewer`)
    .default([]),
  partIds: z
    .array(idSchema)
    .max(MAX_LINE_COUNT, `Choose ${MAX_LINE_COUNT} parts or fewer`)
    .default([]),
  lines: linesSchema.default([]),
});

export const adjustmentNoteSchema = reasonSchema.extend({
  id: idSchema.optional(),
  subtotalCents: signedCentsSchema.refine(
    cents => cents !== 0,
    'Enter the change in price',
  ),
});

export const refundSchema = reasonSchema.extend({
  id: idSchema.optional(),
  amountCents: positiveCentsSchema,
  // Paid out of the cash that the payment's taker holds, and not by the office.
  fromHeldCash: z.boolean().optional(),
});

const paymentFields = {
  id: idSchema.optional(),
  invoiceId: idSchema.nullish(),
  amountCents: positiveCentsSchema,
  paidOn: dateSchema.optional(),
  emailReceipt: z.boolean().optional(),
};

/** Adds to `schema` the rule that `receivedCents` covers `amountCents`. */
export function requireEnoughCash(schema) {
  return schema.refine(cash => cash.receivedCents >= cash.amountCents, {
    message: 'Cash received must be at least the amount',
    path: ['receivedCents'],
  });
}

const cashPaymentSchema = requireEnoughCash(
  z.object({
    ...paymentFields,
    method: z.literal('cash'),
    receivedCents: positiveCentsSchema,
    // Any year, because a phone's clock can be reset to 1970.
    paidOn: z.iso.date().optional(),
  }),
);

export const bankPaymentSchema = z.object({
  ...paymentFields,
  method: z.enum(['bank_transfer', 'eftpos']),
  reference: createTextSchema(100).optional(),
});

// The amount is always the invoice's balance.
const cardPaymentSchema = z.object({
  id: paymentFields.id,
  invoiceId: paymentFields.invoiceId,
  method: z.literal('card'),
});

export const paymentSchema = z.discriminatedUnion(
  'method',
  [cashPaymentSchema, bankPaymentSchema, cardPaymentSchema],
  'Choose how the customer paid',
);
