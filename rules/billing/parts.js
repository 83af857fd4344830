import { idSchema, instantSchema } from '../fields.js';
import { RuleError } from '../RuleError.js';
import {
  createLineSchema,
  priceLine,
  quantityTextSchema,
} from './lineItems.js';
import { createAmountTextSchema } from './money.js';
import { priceSchema } from './priceList.js';

export const partSchema = createLineSchema({
  id: idSchema.optional(),
  unitCents: priceSchema,
  fittedAt: instantSchema.optional(),
});

export const partFormSchema = createLineSchema({
  qty: quantityTextSchema,
  unitCents: createAmountTextSchema(priceSchema),
});

export function buildPartLine({ id, description, qty, unitCents }) {
  return priceLine({ description, qty, unitCents, partId: id });
}

export function isInvoiceablePart(part) {
  return !part.invoiceId;
}

export function assertPartNotInvoiced(part) {
  if (part.invoiceId) {
    throw new RuleError(
      'part_already_invoiced',
      `“${part.description}” is already invoiced`,
      409,
    );
  }
}
