import { formatCents } from '@kelpie/rules/billing/money';
import { MAX_PRICE_ITEM_COUNT } from '@kelpie/rules/billing/priceList';
import { formatCount } from '@kelpie/rules/formatCount';
import { priceImportQuerySchema } from '@kelpie/rules/imports';
import { RuleError } from '@kelpie/rules/RuleError';
import { listPriceItems } from '../../parts/priceItemQueries.js';
import { foldText } from '../foldText.js';
import { insertRecords, updateRecords } from '../importQueries.js';
import { priceLayout } from './priceLayout.js';
import {
  PRICE_IMPORT_FIELDS,
  createPriceItemReader,
  describePriceSheet,
  readItemName,
} from './readPriceItem.js';

const COLUMN_TYPES = {
  code: 'text',
  description: 'text',
  unitCents: 'integer',
};

function getItemKeys({ code, description }) {
  return [code && `code\n${code}`, `description\n${description}`].map(foldText);
}

function describeItem({ code, unitCents }) {
  return [code, `${formatCents(unitCents)} before GST`]
    .filter(Boolean)
    .join(' · ');
}

function assertItemCount(itemCount) {
  if (itemCount > MAX_PRICE_ITEM_COUNT) {
    throw new RuleError(
      'too_many_price_items',
      `The price list can hold ${formatCount(MAX_PRICE_ITEM_COUNT, 'item')}, and this file would take it to ${itemCount.toLocaleString('en-AU')}. Leave out the items that you don’t use`,
    );
  }
}

async function savePriceItems({ db }, { inserts, updates }) {
  // An update can free a description that an insert then takes.
  await updateRecords(
    db,
    'priceItems',
    { id: 'integer', ...COLUMN_TYPES },
    updates,
  );
  await insertRecords(db, 'priceItems', COLUMN_TYPES, inserts);
}

export const priceImporter = {
  url: '/price-items/import',
  summary: 'Import the price list from a CSV file, or preview the import',
  querySchema: priceImportQuerySchema,
  recordName: 'item',
  layout: priceLayout,
  fields: PRICE_IMPORT_FIELDS,
  readName: readItemName,
  createRowReader: createPriceItemReader,
  describeValues: describeItem,
  describeSheet: describePriceSheet,
  getKeys: getItemKeys,
  listRecords: listPriceItems,
  assertRecordCount: assertItemCount,
  applyPlan: savePriceItems,
};
