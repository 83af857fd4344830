import { z } from 'zod';
import { formatCount } from './formatCount.js';

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;
const SUPPORTED_YEAR = /^20\d\d-/;
const UNSUPPORTED_YEAR_MESSAGE = 'Choose a date between 2000 and 2099';

export const idSchema = z.uuid().toLowerCase();

/** Accepts any UTC offset and outputs the instant in UTC, so instants compare as strings. */
export const instantSchema = z.iso
  .datetime({
    offset: true,
    error: 'Invalid time. Use the form 2027-01-12T09:00:00+11:00',
  })
  .regex(SUPPORTED_YEAR, UNSUPPORTED_YEAR_MESSAGE)
  .transform(value => new Date(value).toISOString());

export const dateSchema = z.iso
  .date()
  .regex(SUPPORTED_YEAR, UNSUPPORTED_YEAR_MESSAGE);

/** Trimmed text. With `requiredMessage`, empty text is refused with that message. */
export function createTextSchema(maxLength, requiredMessage) {
  return z
    .string(requiredMessage)
    .trim()
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .max(maxLength, `Use ${formatCount(maxLength, 'character')} or fewer`)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      'This text holds a character that can’t be saved',
    );
}

export function isEmailAddress(text) {
  return z.regexes.html5Email.test(text) && /@.+\./.test(text);
}

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com';

export const emailSchema = createTextSchema(254, 'Enter an email address')
  .toLowerCase()
  .refine(isEmailAddress, INVALID_EMAIL_MESSAGE);

export const emailOrEmptySchema = createTextSchema(254)
  .toLowerCase()
  .refine(text => text === '' || isEmailAddress(text), INVALID_EMAIL_MESSAGE);

export const idParamsSchema = z.object({ id: idSchema });
