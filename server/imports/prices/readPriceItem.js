import {
  GST_PERCENT,
  formatCents,
  scaleCents,
} from '@kelpie/rules/billing/money';
import { priceItemSchema } from '@kelpie/rules/billing/priceList';
import { foldText } from '../foldText.js';
import {
  InvalidRowError,
  createShortenedNumberError,
  parseRowValues,
  quoteCell,
} from '../importErrors.js';
import { PRICE_FIELDS } from './priceLayout.js';
import { findDecimalMark, readPrice } from './readPrice.js';

const INACTIVE_STATUS = /^(archived|inactive|discontinued|deleted)$/i;
const TOTAL_LABEL = /^(sub|grand)?[ -]?totals?:?$/i;
const GST_FREE_RATE = /^gst.free/i;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/;

export const PRICE_IMPORT_FIELDS = {
  code: { label: 'Code', normalize: foldText },
  description: { label: 'Description' },
  unitCents: { label: 'Price before GST', format: formatCents },
};

function findPriceField(cells) {
  return PRICE_FIELDS.find(field => cells[field]);
}

export function readItemName({ description, code = '' }) {
  return description || code;
}

function assertImportable(cells) {
  const { code = '', status = '', taxRate = '' } = cells;
  if (TOTAL_LABEL.test(readItemName(cells))) {
    throw new InvalidRowError('Is a total, not an item');
  }
  if (INACTIVE_STATUS.test(status)) {
    throw new InvalidRowError(`Has the status ${quoteCell(status)}`);
  }
  if (GST_FREE_RATE.test(taxRate)) {
    throw new InvalidRowError(
      `Has the tax rate ${quoteCell(taxRate)}, and Kelpie adds GST to every item`,
    );
  }
  if (SCIENTIFIC_NOTATION.test(code)) {
    throw createShortenedNumberError('Code', code);
  }
}

/** `pricesIncludeGst` applies to a price column whose heading doesn't say. */
export function createPriceItemReader(sheet, { pricesIncludeGst }) {
  const decimalMark = findDecimalMark(
    sheet.rows.map(({ cells }) => cells[findPriceField(cells)] ?? ''),
    sheet.delimiter,
  );

  return cells => {
    assertImportable(cells);
    const priceField = findPriceField(cells);
    if (!priceField) {
      throw new InvalidRowError('Has no price');
    }

    const cents = readPrice(cells[priceField], decimalMark);
    const includesGst =
      priceField === 'price'
        ? pricesIncludeGst
        : priceField === 'priceIncludingGst';
    return parseRowValues(
      priceItemSchema,
      {
        code: cells.code,
        description: readItemName(cells),
        unitCents: includesGst
          ? scaleCents(cents, 100, 100 + GST_PERCENT)
          : cents,
      },
      PRICE_IMPORT_FIELDS,
    );
  };
}

export function describePriceSheet({ rows }) {
  return {
    isGstUnstated: rows.some(({ cells }) => findPriceField(cells) === 'price'),
  };
}
