import { z } from 'zod';
import { createTextSchema } from '../fields.js';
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

// Normalising a full list is too slow to repeat for each keystroke.
const searchTextsByList = new WeakMap();

// An iPhone keyboard types curly quotes, as in 1/2” for 1/2".
function normalizeText(text) {
  return text.toLowerCase().replace(/['"‘’“”]/g, '');
}

function getSearchTexts(priceItems) {
  if (!searchTextsByList.has(priceItems)) {
    searchTextsByList.set(
      priceItems,
      priceItems.map(item => normalizeText(`${item.description} ${item.code}`)),
    );
  }
  return searchTextsByList.get(priceItems);
}

/** The items that hold every word of `query`. Those whose description starts with its first word lead. */
export function searchPriceItems(priceItems, query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return priceItems;
  }

  const prefixMatches = [];
  const otherMatches = [];
  getSearchTexts(priceItems).forEach((text, index) => {
    if (words.every(word => text.includes(word))) {
      const matches = text.startsWith(words[0]) ? prefixMatches : otherMatches;
      matches.push(priceItems[index]);
    }
  });
  return [...prefixMatches, ...otherMatches];
}
