// Node's socket errors, then the SQLSTATEs for connection exceptions, an idle
// transaction's timeout, failed authorisation, a missing database, exhausted
// resources, and a statement's timeout or a shutdown.
const CONNECTION_ERROR_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|08|25P03|28|3D|53|57)/;
// pg raises these without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|Client was closed|timeout exceeded when trying to connect)/;

export function isQueryTimeout(error) {
  return error.message === 'Query read timeout';
}

export function isConnectionError(error) {
  return (
    CONNECTION_ERROR_CODE.test(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isQueryTimeout(error)
  );
}

/** With `constraintName`, true only for a violation of that constraint. */
export function isUniqueViolation(error, constraintName = error.constraint) {
  return error.code === '23505' && error.constraint === constraintName;
}

export function isDeadlock(error) {
  return error.code === '40P01';
}

/** A failure of the database or the disk that says nothing about the input, so a retry may succeed. */
export function isTransientError(error) {
  return isConnectionError(error) || isDeadlock(error) || 'syscall' in error;
}
