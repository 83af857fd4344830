import { combineHeadings, indexHeadings } from '../reading/headings.js';

const ITEM_WORDS = ['item', 'product', 'part', 'service', 'stock', 'material'];

// Cost and Xero's PurchasesUnitPrice are left out: they are what the business pays.
const PRICE_HEADINGS = [
  ...combineHeadings(
    [
      'sales unit',
      'sales',
      'sale',
      'sell',
      'selling',
      'unit',
      '',
      'retail',
      'list',
    ],
    ['price', 'price each'],
  ),
  'sell',
  'rate',
  'charge',
  'amount',
  'retail',
  'RRP',
];
const TAX_WORDS = ['GST', 'of GST', 'tax', ''];

function qualifyPriceHeadings(words) {
  return combineHeadings(PRICE_HEADINGS, combineHeadings(words, TAX_WORDS));
}

export const PRICE_FIELDS = ['priceExcludingGst', 'priceIncludingGst', 'price'];

export const priceLayout = {
  example: 'Code, Description and Price ex GST',
  requiredColumns: [
    { description: 'the description', fields: ['description'] },
    { description: 'the price that you charge', fields: PRICE_FIELDS },
  ],
  headings: indexHeadings({
    code: [
      ...combineHeadings(ITEM_WORDS, ['code', 'number', 'no']),
      'code',
      'SKU',
    ],
    description: [
      ...combineHeadings([...ITEM_WORDS, ''], ['name']),
      ...combineHeadings([...ITEM_WORDS, 'sales', ''], ['description', 'desc']),
      ...ITEM_WORDS,
    ],
    price: combineHeadings(PRICE_HEADINGS, ['', 'AUD']),
    priceExcludingGst: qualifyPriceHeadings([
      'ex',
      'exc',
      'excl',
      'excluding',
      'exclusive',
      'before',
      'without',
    ]),
    priceIncludingGst: qualifyPriceHeadings([
      'inc',
      'incl',
      'including',
      'inclusive',
      'with',
    ]),
    taxRate: ['sales tax rate', 'tax rate'],
    status: ['status'],
  }),
};
