import { z } from 'zod';
import { createTextSchema, emailOrEmptySchema, idSchema } from '../fields.js';
import { getPhoneDigits } from './phone.js';

// The shortest Australian numbers are the six-digit 13 numbers.
const MIN_PHONE_DIGIT_COUNT = 6;

export const CONTACT_REQUIRED_MESSAGE = 'Enter a phone number or an email';

export const siteFields = {
  siteAddress: createTextSchema(300).optional(),
  suburb: createTextSchema(100).optional(),
};

const customerSchema = z.object({
  name: createTextSchema(200, 'Enter the customer’s name'),
  email: emailOrEmptySchema.optional(),
  phone: createTextSchema(40)
    .refine(
      phone =>
        phone === '' || getPhoneDigits(phone).length >= MIN_PHONE_DIGIT_COUNT,
      'Enter a phone number like 0491 570 006',
    )
    .optional(),
  ...siteFields,
});

export function hasContactDetails(customer) {
  return Boolean(customer.phone || customer.email);
}

export const newCustomerSchema = customerSchema.refine(hasContactDetails, {
  message: CONTACT_REQUIRED_MESSAGE,
  path: ['phone'],
});

export const customerEditSchema = customerSchema.partial();

export const customerMergeSchema = z.object({ mergedCustomerId: idSchema });
