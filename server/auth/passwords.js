import { randomInt } from 'node:crypto';
import { HOUR_MS, addDuration } from '@kelpie/rules/dates/duration';
import {
  TEMPORARY_PASSWORD_HOURS,
  foldPassword,
} from '@kelpie/rules/users/authSchemas';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { generateToken } from './tokens.js';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const MIN_REPEATED_UNIT_LENGTH = 5;
// Omits the characters that are misread as one another: 0, o, 1, i and l.
const TEMPORARY_PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const TEMPORARY_PASSWORD_TEMPLATE = 'xxxx-xxxx-xxxx-xxxx';

/** Argon2id, with the library's default cost, which is OWASP's. */
export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

const decoyHash = await hashPassword(generateToken());

/** Takes equally long when `account` is undefined, so timing reveals no address. */
export function verifyPassword(account, password) {
  const candidate = account?.temporaryPasswordExpiresAt
    ? password.trim().toLowerCase()
    : password;
  return verify(
    account?.passwordHash || decoyHash,
    candidate.normalize('NFKC'),
  );
}

/**
 * True for a listed password or one of `knownNames`, also when it is spaced out,
 * repeated or given a short suffix such as "2027!", and for a short pattern that repeats.
 */
export function isGuessablePassword(password, knownNames) {
  const names = knownNames.map(foldPassword);
  const text = foldPassword(password);
  const [, repeatedUnit] = /^(.*?)\1*$/.exec(text);
  const stem = text.replace(/\P{Letter}{1,6}$/u, '');
  return (
    [text, repeatedUnit, stem].some(
      variant => COMMON_PASSWORDS.has(variant) || names.includes(variant),
    ) || repeatedUnit.length < MIN_REPEATED_UNIT_LENGTH
  );
}

/** Resolves to a new `temporaryPassword` and the `passwordColumns` of the user who gets it. */
export async function generateTemporaryPassword(now) {
  const temporaryPassword = TEMPORARY_PASSWORD_TEMPLATE.replaceAll(
    'x',
    () =>
      TEMPORARY_PASSWORD_ALPHABET[
        randomInt(TEMPORARY_PASSWORD_ALPHABET.length)
      ],
  );

  return {
    temporaryPassword,
    passwordColumns: {
      passwordHash: await hashPassword(temporaryPassword),
      mustChangePassword: true,
      temporaryPasswordExpiresAt: addDuration(
        now,
        TEMPORARY_PASSWORD_HOURS * HOUR_MS,
      ),
    },
  };
}
