// Node's socket errors, then the SQLSTATE classes for connection exceptions,
// failed authorisation, a missing database, exhausted resources and shutdown.
const CONNECTION_ERROR_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08|28|3D|53|57P)/;
// pg raises these without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export function isConnectionError(error) {
  return (
    CONNECTION_ERROR_CODE.test(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

/** With `constraintName`, true only for a violation of that constraint. */
export function isUniqueViolation(error, constraintName = error.constraint) {
  return error.code === '23505' && error.constraint === constraintName;
}

export function isDeadlock(error) {
  return error.code === '40P01';
}
