import { EMPTY_REPLY_MESSAGE } from '@kelpie/rules/mail/messageSchemas';
import { hasVisibleText } from '@kelpie/rules/mail/richText';
import { errors } from '../errors.js';
import { sanitizeRichText } from '../mail/sanitizeRichText.js';

/** Refuses a body whose only text was inside elements that sanitising removes. */
export function sanitizeReplyBody(bodyHtml) {
  const safeHtml = sanitizeRichText(bodyHtml);
  if (!hasVisibleText(safeHtml)) {
    throw errors.invalidInput(EMPTY_REPLY_MESSAGE);
  }
  return safeHtml;
}
