import { RuleError } from '@kelpie/rules/RuleError';
import {
  isTransientError,
  isUniqueViolation,
} from '../database/databaseErrors.js';
import { errors } from '../errors.js';

const ZOD_DEFAULT_MESSAGE = /^(Invalid|Too (big|small)|Unrecognized)/;

// The schemas' own messages name their field. Zod's defaults do not.
function describeValidationError({ validation: [issue], validationContext }) {
  const fieldPath = issue.instancePath.slice(1).replaceAll('/', '.');
  return ZOD_DEFAULT_MESSAGE.test(issue.message)
    ? `${fieldPath || validationContext}: ${issue.message}`
    : issue.message;
}

function toRuleError(error) {
  if (error instanceof RuleError) {
    return error;
  }
  if (error.validationContext === 'params') {
    return errors.notFound('page');
  }
  if (error.validation) {
    return errors.invalidInput(describeValidationError(error));
  }
  if (error.statusCode === 413) {
    return errors.tooLarge();
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new RuleError('invalid_request', error.message, error.statusCode);
  }
  if (isUniqueViolation(error)) {
    return errors.alreadyExists();
  }
  if (isTransientError(error)) {
    return errors.unavailable();
  }
  return errors.internal();
}

/** The RuleError to answer with. A server fault is also logged. */
export function reportError(error, request) {
  const ruleError = toRuleError(error);
  if (ruleError.statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  return ruleError;
}

export function sendError(error, request, reply) {
  const { statusCode, code, message } = reportError(error, request);
  reply.code(statusCode).type('application/json').send({ code, message });
}
