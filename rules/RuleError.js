/**
 * A request that a business rule refuses. `message` is shown to the user, and
 * the server answers with `statusCode`.
 */
export class RuleError extends Error {
  constructor(code, message, statusCode = 422) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.statusCode = statusCode;
  }
}
