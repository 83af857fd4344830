import moment from 'moment-timezone';
import { z } from 'zod';
import {
  createAmountTextSchema,
  formatDecimal,
  signedCentsSchema,
} from '../billing/money.js';
import { createTextSchema } from '../fields.js';
import { formatAbn, formatBsb } from './businessText.js';

const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const ABN_MODULUS = 89;
const MAX_TERMS_DAYS = 365;
const TERMS_MESSAGE = `Enter a number of days from 0 to ${MAX_TERMS_DAYS}`;

/** The Australian Business Register's checksum, on an ABN without spaces. */
function isValidAbn(digits) {
  const weightedSum = ABN_WEIGHTS.reduce(
    (sum, weight, index) =>
      sum + weight * (Number(digits[index]) - (index === 0 ? 1 : 0)),
    0,
  );
  return /^[1-9]\d{10}$/.test(digits) && weightedSum % ABN_MODULUS === 0;
}

/** An optional number that may be typed with its label and separators. Outputs its digits. */
function createDigitsSchema(isValid, message) {
  return createTextSchema(40)
    .transform(text =>
      text
        .replace(/[\s.:\u2010-\u2015-]/g, '')
        .replace(/^(ABN|BSB)(?=\d)/i, ''),
    )
    .refine(digits => digits === '' || isValid(digits), message);
}

const businessSchema = z.object({
  name: createTextSchema(200, 'Enter the business name'),
  abn: createDigitsSchema(
    isValidAbn,
    'This isn’t a valid ABN. Check its 11 digits',
  ),
  address: createTextSchema(300),
  phone: createTextSchema(40),
  timeZone: z.enum(
    moment.tz.names(),
    'Choose a time zone like Australia/Sydney',
  ),
  hourlyRateCents: signedCentsSchema.min(0, 'Enter a rate of zero or more'),
  paymentTermsDays: z
    .int(TERMS_MESSAGE)
    .min(0, TERMS_MESSAGE)
    .max(MAX_TERMS_DAYS, TERMS_MESSAGE),
  bankAccountName: createTextSchema(100),
  bankBsb: createDigitsSchema(
    digits => /^\d{6}$/.test(digits),
    'Enter a 6-digit BSB like 062-000',
  ),
  bankAccountNumber: createDigitsSchema(
    digits => /^\d{4,10}$/.test(digits),
    'Enter an account number of 4 to 10 digits',
  ),
});

export const businessEditSchema = businessSchema.partial();

/** The same settings as typed into a form, where every value is text. */
export const businessFormSchema = businessSchema.extend({
  hourlyRateCents: createAmountTextSchema(businessSchema.shape.hourlyRateCents),
  paymentTermsDays: z
    .string()
    .regex(/^\s*\d+\s*(days?\s*)?$/i, TERMS_MESSAGE)
    .transform(text => parseInt(text, 10))
    .pipe(businessSchema.shape.paymentTermsDays),
});

export function toBusinessFormValues(business) {
  return {
    ...business,
    abn: formatAbn(business.abn),
    bankBsb: formatBsb(business.bankBsb),
    hourlyRateCents: isBusinessSetUp(business)
      ? formatDecimal(business.hourlyRateCents)
      : '',
    paymentTermsDays: String(business.paymentTermsDays),
  };
}

/** False until an admin first saves the settings, which requires a name. */
export function isBusinessSetUp(business) {
  return business.name !== '';
}
