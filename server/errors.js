import { RuleError } from '@kelpie/rules/RuleError';

/**
 * The refusals that features share. One that belongs to a single business rule
 * is thrown beside that rule, as a RuleError with its own code.
 */
export const errors = {
  invalidInput: message => new RuleError('invalid_input', message, 400),
  unauthenticated: () =>
    new RuleError('unauthenticated', 'Sign in to continue', 401),
  forbidden: (message = 'Only an admin can do this') =>
    new RuleError('forbidden', message, 403),
  passwordChangeRequired: () =>
    new RuleError(
      'password_change_required',
      'Choose your own password first',
      403,
    ),
  notFound: recordName =>
    new RuleError('not_found', `This ${recordName} isn’t available`, 404),
  alreadyExists: () =>
    new RuleError('already_exists', 'This has already been saved', 409),
  idempotencyKeyReused: () =>
    new RuleError(
      'idempotency_key_reused',
      'An earlier version of this was already saved. Check it before you try again',
      409,
    ),
  tooLarge: (message = 'This is too large to send') =>
    new RuleError('too_large', message, 413),
  rateLimited: () =>
    new RuleError(
      'rate_limited',
      'Too many requests. Wait a minute and try again',
      429,
    ),
  internal: () =>
    new RuleError(
      'internal',
      'Something went wrong on the server. Try again',
      500,
    ),
  unavailable: (message = 'The server is unavailable. Try again shortly') =>
    new RuleError('unavailable', message, 503),
};
