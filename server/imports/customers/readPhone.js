import {
  InvalidRowError,
  createShortenedNumberError,
  quoteCell,
} from '../importErrors.js';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;
// A whole number in a spreadsheet's number format, such as 491,570,006.00.
const FORMATTED_NUMBER = /^(\d{6,}|[1-9]\d{0,2}(?:[,.]\d{3})+)(?:[.,]00?)?$/;
const NUMBER_WITHOUT_ZERO = /^[23478]\d{8}$/;
const NUMBER_WITHOUT_PLUS = /^610?[23478]\d{8}$/;
// The longest number that E.164 allows.
const MAX_DIGIT_COUNT = 15;

/** The phone number in `cell`, with the leading 0 or + that a spreadsheet drops. */
export function readPhone(cell = '') {
  if (SCIENTIFIC_NOTATION.test(cell)) {
    throw createShortenedNumberError('Phone', cell);
  }
  const phone = FORMATTED_NUMBER.exec(cell)?.[1].replace(/\D/g, '') ?? cell;
  const digits = phone.replace(/\D/g, '');

  if (digits.length > MAX_DIGIT_COUNT) {
    throw new InvalidRowError(
      `Phone ${quoteCell(cell)} has too many digits. Keep one number in the cell`,
    );
  }
  if (phone.includes('+')) {
    return phone;
  }
  if (NUMBER_WITHOUT_ZERO.test(digits)) {
    return phone.replace(/\d/, '0$&');
  }
  return NUMBER_WITHOUT_PLUS.test(digits) ? `+${phone}` : phone;
}
