import { z } from 'zod';
import { createTextSchema, emailSchema, idSchema } from '../fields.js';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 12;
export const TEMPORARY_PASSWORD_HOURS = 72;
const MAX_PASSWORD_LENGTH = 128;
const MAX_SUBMITTED_LENGTH = 1000;

const TOO_LONG_MESSAGE = `Use ${MAX_PASSWORD_LENGTH} characters or fewer`;

function countCodePoints(text) {
  return Array.from(text).length;
}

function createPasswordSchema(requiredMessage) {
  return z
    .string(requiredMessage)
    .min(1, requiredMessage)
    .max(MAX_SUBMITTED_LENGTH, TOO_LONG_MESSAGE);
}

/** Drops whatever was typed or pasted around a code's digits, as in "482 916". */
export function extractCodeDigits(text) {
  return text.replace(/\D/g, '');
}

/** `password` without the differences of case, spacing and encoding that a guess would try. */
export function foldPassword(password) {
  return password.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

export const credentialsSchema = z.object({
  email: emailSchema,
  password: createPasswordSchema('Enter your password'),
});

export const verificationSchema = z.object({
  challengeId: idSchema,
  code: z.string().max(MAX_SUBMITTED_LENGTH).transform(extractCodeDigits),
  deviceName: createTextSchema(200).optional(),
});

export const refreshSchema = z.object({
  refreshToken: z.string().max(MAX_SUBMITTED_LENGTH),
});

export const passwordChangeSchema = z
  .object({
    currentPassword: createPasswordSchema('Enter your current password'),
    newPassword: createPasswordSchema('Enter a new password')
      .refine(
        password => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
        `Use at least ${MIN_PASSWORD_LENGTH} characters`,
      )
      .refine(
        password => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
        TOO_LONG_MESSAGE,
      ),
  })
  // A temporary password is accepted in any case and with spaces around it.
  .refine(
    ({ currentPassword, newPassword }) =>
      foldPassword(currentPassword) !== foldPassword(newPassword),
    {
      path: ['newPassword'],
      error: 'Choose a password that differs from your current one',
    },
  );
