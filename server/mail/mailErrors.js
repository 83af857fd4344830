import { cleanLine } from './parsing/cleanText.js';

const MAX_RESPONSE_LENGTH = 200;
const FILE_ERROR_CODES = ['ENOSPC', 'EDQUOT', 'EROFS', 'EACCES', 'ENOENT'];
const TLS_FAILURE = /certificate|STARTTLS|\bSSL\b/i;

function describeConnectionError(error) {
  if (error.code === 'EOAUTH2') {
    return 'The mail provider refused to renew Kelpie’s access. It needs a new refresh token.';
  }
  if (error.code === 'EAUTH' || error.authenticationFailed) {
    return 'The mail server refused Kelpie’s sign-in. The password may have changed.';
  }
  return TLS_FAILURE.test(error.message)
    ? 'A secure connection to the mail server couldn’t be made. Its certificate or port may be wrong.'
    : 'The mail server couldn’t be reached.';
}

/** A 5xx reply is final. Any other failure may pass. */
export function isPermanentSmtpError(error) {
  return error.responseCode >= 500;
}

/** A nodemailer error in words fit to show. */
export function describeSmtpError(error) {
  if (!['EENVELOPE', 'EMESSAGE'].includes(error.code)) {
    return describeConnectionError(error);
  }
  const target = error.recipient ?? error.rejected?.[0] ?? 'this email';
  const response = cleanLine(
    error.response ?? error.message,
    MAX_RESPONSE_LENGTH,
  );
  return `The mail server refused ${target}: ${response}`;
}

/** An error of the mailbox reader in words fit to show. */
export function describeImapError(error) {
  if (error.mailboxMissing) {
    return 'The mail folder that Kelpie reads doesn’t exist.';
  }
  if (FILE_ERROR_CODES.includes(error.code)) {
    return 'The server couldn’t save incoming mail. Its disk may be full.';
  }
  return describeConnectionError(error);
}
