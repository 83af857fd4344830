import { z } from 'zod';
import { createTextSchema } from './fields.js';
import { createAmountTextSchema, signedCentsSchema } from './money.js';

// Every phone holds the whole list.
export const MAX_PRICE_ITEM_COUNT = 25_000;

export const priceSchema = signedCentsSchema.nonnegative(
  'Enter a price of zero or more',
);

export const priceItemSchema = z.object({
  code: createTextSchema(50).default(''),
  description: createTextSchema(300, 'Enter a description'),
  unitCents: priceSchema,
});

export const priceItemFormSchema = priceItemSchema.extend({
  unitCents: createAmountTextSchema(priceSchema),
});

/** The items whose code or description holds every word of `query`, in any order. */
export function searchPriceItems(priceItems, query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return priceItems;
  }
  return priceItems.filter(({ code, description }) => {
    const text = normalizeText(`${code} ${description}`);
    return words.every(word => text.includes(word));
  });
}

// An iPhone keyboard types curly quotes, as in 1/2” for 1/2".
function normalizeText(text) {
  return text.toLowerCase().replace(/['"‘’“”]/g, '');
}
