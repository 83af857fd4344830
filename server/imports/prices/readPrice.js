import { formatCents } from '@kelpie/rules/billing/money';
import { InvalidRowError, quoteCell } from '../importErrors.js';

const CURRENCY = /^(?:AUD)?\s?(?:A?U?\$)?\s?|\s?(?:AUD|\$)$/gi;
const PATTERNS_BY_DECIMAL_MARK = {
  '.': /^(\d{0,9}|[1-9]\d{0,2}(?:[, ]\d{3}){1,2})(?:\.(\d+))?$/,
  ',': /^(\d{0,9}|[1-9]\d{0,2}(?:[. ]\d{3}){1,2})(?:,(\d+))?$/,
};

/** Every way to read `cell`, as `{ decimalMark, cents }`. Fractions of a cent are rounded. */
function listReadings(cell) {
  const amount = cell.replace(CURRENCY, '');

  return Object.entries(PATTERNS_BY_DECIMAL_MARK)
    .filter(([, pattern]) => amount && pattern.test(amount))
    .map(([decimalMark, pattern]) => {
      const [, whole, fraction = '0'] = pattern.exec(amount);
      // An exponent moves the point exactly, where 1.005 * 100 gives 100.49999.
      const cents = Number(`${whole.replace(/\D/g, '')}.${fraction}e2`);
      return { decimalMark, cents: Math.round(cents) };
    });
}

/** The decimal mark that the unambiguous `priceCells` agree on, or undefined. */
export function findDecimalMark(priceCells, delimiter) {
  const decimalMarks = new Set(
    priceCells
      .map(listReadings)
      .filter(readings => readings.length === 1)
      .map(([reading]) => reading.decimalMark),
  );
  // A spreadsheet that writes decimal commas doesn't separate cells with commas.
  if (decimalMarks.size === 0 && delimiter === ',') {
    return '.';
  }
  return decimalMarks.size === 1 ? [...decimalMarks][0] : undefined;
}

/** The cents in `cell`. The file's `decimalMark` decides a value such as 1,250. */
export function readPrice(cell, decimalMark) {
  const readings = listReadings(cell);
  if (readings.length === 0) {
    throw new InvalidRowError(
      `Price ${quoteCell(cell)} can’t be used. Enter zero or more dollars, like 1250.50`,
    );
  }
  const isUnambiguous = readings.every(
    ({ cents }) => cents === readings[0].cents,
  );
  const chosenReading = isUnambiguous
    ? readings[0]
    : readings.find(reading => reading.decimalMark === decimalMark);
  if (!chosenReading) {
    const amounts = readings.map(({ cents }) => formatCents(cents));
    throw new InvalidRowError(
      `Price ${quoteCell(cell)} could be ${amounts.join(' or ')}. Write it with two decimal places`,
    );
  }
  return chosenReading.cents;
}
