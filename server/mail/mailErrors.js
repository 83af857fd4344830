import { cleanLine } from './parsing/cleanText.js';

const MAX_RESPONSE_LENGTH = 200;
const TLS_FAILURE = /certificate|STARTTLS|\bSSL\b/i;

function describeConnectionError(error) {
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
  if (error.code === 'EAUTH') {
    return 'The mail server refused Kelpie’s sign-in. Its mail settings need checking.';
  }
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
