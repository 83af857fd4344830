import { z } from 'zod';
import { toLocalDate } from '../dates/businessTime.js';
import { formatDuration } from '../dates/duration.js';
import { createTextSchema } from '../fields.js';
import { RuleError } from '../RuleError.js';
import {
  MAX_AMOUNT_CENTS,
  calculateGst,
  formatCents,
  scaleCents,
  signedCentsSchema,
  sumCents,
} from './money.js';

export const MAX_LINE_COUNT = 200;
const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_QUANTITY = 100_000;
const QUANTITY_SCALE = 10_000;
const MINUTES_PER_HOUR = 60;
const QUANTITY_TEXT_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const INVALID_QUANTITY_MESSAGE = 'Enter a quantity like 2 or 1.5';

function toScaledQuantity(qty) {
  return Math.round(qty * QUANTITY_SCALE);
}

/** `line` with its `amountCents`, which is rounded once. */
export function priceLine(line) {
  return {
    ...line,
    amountCents: scaleCents(
      line.unitCents,
      toScaledQuantity(line.qty),
      QUANTITY_SCALE,
    ),
  };
}

/** Whether quantity times price gives the line's amount with no rounding. */
export function hasExactAmount({ qty, unitCents, amountCents }) {
  return toScaledQuantity(qty) * unitCents === amountCents * QUANTITY_SCALE;
}

export function priceMinutes(minutes, hourlyRateCents) {
  return scaleCents(hourlyRateCents, minutes, MINUTES_PER_HOUR);
}

/** The amount comes from `minutes`. `qty` is the rounded hours, and decides nothing. */
export function buildTimeLine(entry, { hourlyRateCents, timeZone }) {
  return {
    description: entry.description || 'Labour',
    qty: toScaledQuantity(entry.minutes / MINUTES_PER_HOUR) / QUANTITY_SCALE,
    unitCents: hourlyRateCents,
    amountCents: priceMinutes(entry.minutes, hourlyRateCents),
    timeEntryId: entry.id,
    minutes: entry.minutes,
    workDate: toLocalDate(entry.start, timeZone),
  };
}

/** The id of the time entry, part or quote that `line` came from. Undefined for a typed line. */
export function getLineSourceId(line) {
  return line.timeEntryId ?? line.partId ?? line.quoteId;
}

export function formatQuantity(line) {
  return line.minutes ? formatDuration(line.minutes) : String(line.qty);
}

export function calculateTotals(pricedLines) {
  const subtotalCents = sumCents(pricedLines);
  const gstCents = calculateGst(subtotalCents);
  return { subtotalCents, gstCents, totalCents: subtotalCents + gstCents };
}

/** Why `pricedLines` can't be sent to a customer, or null if they can. */
export function getLinesError(pricedLines) {
  const { totalCents } = calculateTotals(pricedLines);
  if (pricedLines.length === 0) {
    return 'Add at least one line';
  }
  if (totalCents <= 0) {
    return 'The total must be above zero';
  }
  return totalCents > MAX_AMOUNT_CENTS
    ? `The total can’t be more than ${formatCents(MAX_AMOUNT_CENTS)}`
    : null;
}

export function assertValidLines(pricedLines) {
  const message = getLinesError(pricedLines);
  if (message) {
    throw new RuleError('invalid_lines', message);
  }
}

const quantitySchema = z
  .number(INVALID_QUANTITY_MESSAGE)
  .positive('Enter a quantity above zero')
  .max(MAX_QUANTITY, `Enter a quantity of ${MAX_QUANTITY} or less`)
  .refine(
    qty => toScaledQuantity(qty) / QUANTITY_SCALE === qty,
    'A quantity can have 4 decimal places at most',
  );

/** For a form field: takes a typed quantity and outputs the number. */
export const quantityTextSchema = z
  .string()
  .trim()
  .regex(QUANTITY_TEXT_PATTERN, INVALID_QUANTITY_MESSAGE)
  .transform(Number)
  .pipe(quantitySchema);

/** A negative `unitCents` is a discount. */
const lineFields = {
  description: createTextSchema(MAX_DESCRIPTION_LENGTH, 'Enter a description'),
  qty: quantitySchema,
  unitCents: signedCentsSchema,
};

/** A line's schema, with `fields` added to or replacing `lineFields`. */
export function createLineSchema(fields) {
  return z
    .object({ ...lineFields, ...fields })
    .refine(line => Math.abs(priceLine(line).amountCents) <= MAX_AMOUNT_CENTS, {
      message: `A line can’t come to more than ${formatCents(MAX_AMOUNT_CENTS)}`,
      path: ['unitCents'],
      when: ({ issues }) => issues.length === 0,
    });
}

export const linesSchema = z
  .array(createLineSchema())
  .max(MAX_LINE_COUNT, `Use ${MAX_LINE_COUNT} lines or fewer`);
