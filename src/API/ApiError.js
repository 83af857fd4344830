/** A failed request. `status` is 0 when our server gave no answer. */
export class ApiError extends Error {
  constructor({ status, code, message }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export function createUnreachableError() {
  return new ApiError({
    status: 0,
    code: 'unreachable',
    message: 'Can’t reach the server. Check your connection and try again',
  });
}

/** Whether the server refused the request itself, so that repeating it cannot help. */
export function isRefusal({ status }) {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
