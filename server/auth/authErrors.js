import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import { formatCount } from '@kelpie/rules/formatCount';
import { RuleError } from '@kelpie/rules/RuleError';

export const authErrors = {
  credentialsIncorrect: () =>
    new RuleError('credentials_incorrect', 'Email or password incorrect', 401),
  temporaryPasswordExpired: () =>
    new RuleError(
      'temporary_password_expired',
      'This temporary password has expired. Ask an admin for a new one',
      401,
    ),
  codeIncorrect: () => new RuleError('code_incorrect', 'Code incorrect', 401),
  codeExpired: () => new RuleError('code_expired', 'Code expired', 401),
  tooManyCodes: () =>
    new RuleError(
      'too_many_codes',
      'Too many codes were requested. Try again in a few minutes',
      429,
    ),
  locked: remainingMs =>
    new RuleError(
      'account_locked',
      `Too many failed attempts. This account is locked for ${formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute')}`,
      423,
    ),
  // Not a 401, which the app takes as the end of the session.
  currentPasswordIncorrect: () =>
    new RuleError('current_password_incorrect', 'Password incorrect'),
  commonPassword: () =>
    new RuleError(
      'common_password',
      'This password is too easy to guess. Try a few unrelated words',
      400,
    ),
};
