import { RuleError } from '@kelpie/rules/RuleError';

const MAX_SHOWN_LENGTH = 80;

/** Skips one row. `message` is the reason that the user reads. */
export class InvalidRowError extends Error {}

/** Refuses the whole file. */
export function createInvalidFileError(message) {
  return new RuleError('invalid_file', message, 400);
}

export function truncateCell(text) {
  return text.length > MAX_SHOWN_LENGTH
    ? `${text.slice(0, MAX_SHOWN_LENGTH).toWellFormed()}…`
    : text;
}

export function quoteCell(text) {
  return `“${truncateCell(text)}”`;
}

/** For a long number that a spreadsheet saved in scientific notation, losing digits. */
export function createShortenedNumberError(label, cell) {
  return new InvalidRowError(
    `${label} ${quoteCell(cell)} was shortened by a spreadsheet. Format the column as text and enter it again`,
  );
}

/** Returns `values` as parsed by `schema`, or throws an InvalidRowError that names the field and value. */
export function parseRowValues(schema, values, fields) {
  const { data, error } = schema.safeParse(values);
  if (!error) {
    return data;
  }
  const [{ path, message }] = error.issues;
  const { label, format = String } = fields[path[0]];
  const text = format(values[path[0]]);
  throw new InvalidRowError(
    text
      ? `${label} ${quoteCell(text)} can’t be used. ${message}`
      : `${label} is empty`,
  );
}
