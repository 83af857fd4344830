const SUBJECT_PATTERN = /sign-in code/i;
const CODE_PATTERN = /\b\d{6}\b/;

/** The code in a parsed sign-in mail, or undefined for any other mail. */
export function findSignInCode(mail) {
  return SUBJECT_PATTERN.test(mail.subject)
    ? mail.text.match(CODE_PATTERN)?.[0]
    : undefined;
}
