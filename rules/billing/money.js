import { z } from 'zod';

export const MAX_AMOUNT_CENTS = 1_000_000_00;
export const GST_PERCENT = 10;

// A comma is accepted only between groups of three digits: "1,25" could be a
// decimal comma or a typo, and so could the point in "1.250".
const DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const AMOUNT_PREFIX = /^([-−]?)\s*(?:A?\$)?\s*/i;
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+\.)/g;

/** `cents × numerator ÷ denominator` for integers, rounded half away from zero. */
export function scaleCents(cents, numerator, denominator) {
  const product = cents * numerator;
  const remainder = product % denominator;
  const quotient = (product - remainder) / denominator;
  const isHalfOrMore = 2 * Math.abs(remainder) >= denominator;
  return quotient + (isHalfOrMore ? Math.sign(product) : 0);
}

export function calculateGst(subtotalCents) {
  return scaleCents(subtotalCents, GST_PERCENT, 100);
}

export function sumCents(records, field = 'amountCents') {
  return records.reduce((total, record) => total + record[field], 0);
}

/** 125050 becomes "1250.50", for a text field or a CSV cell. */
export function formatDecimal(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** 125050 becomes "$1,250.50". */
export function formatCents(cents) {
  const text = formatDecimal(Math.abs(cents)).replace(THOUSANDS_BOUNDARY, ',');
  return `${cents < 0 ? '-' : ''}$${text}`;
}

/** Unsigned decimal text as an integer count of hundredths, or null if invalid or ambiguous. */
function parseHundredths(text) {
  const [, whole, fraction = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (!whole && !fraction) {
    return null;
  }
  const hundredths = Number(whole.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(hundredths) ? hundredths : null;
}

/** Typed dollars ("$1,250", "1250.5", "-20") as cents, or null if invalid or ambiguous. */
export function parseAmount(text) {
  const trimmedText = text.trim();
  const [prefix, minusSign] = AMOUNT_PREFIX.exec(trimmedText);
  const cents = parseHundredths(trimmedText.slice(prefix.length));
  return minusSign && cents ? -cents : cents;
}

const LIMIT_MESSAGE = `Enter ${formatCents(MAX_AMOUNT_CENTS)} or less`;

export const signedCentsSchema = z
  .int('Enter an amount like 1250.50')
  .min(-MAX_AMOUNT_CENTS, LIMIT_MESSAGE)
  .max(MAX_AMOUNT_CENTS, LIMIT_MESSAGE);

export const positiveCentsSchema = signedCentsSchema.positive(
  'Enter an amount above zero',
);

/** For a form field: takes typed dollars, and outputs cents that satisfy `centsSchema`. */
export function createAmountTextSchema(centsSchema) {
  return z.string().transform(parseAmount).pipe(centsSchema);
}
