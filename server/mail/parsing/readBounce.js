import { cleanLine, cleanText } from './cleanText.js';
import { findMessageIds } from './readHeaders.js';

const MAX_PART_BYTES = 100_000;
const MAX_REASON_LENGTH = 300;
const DEFAULT_REASON = 'The receiving mail server gave no reason.';

const STATUS_PART = /^message\/(global-)?delivery-status$/;
const ORIGINAL_PART = /^(message|text)\/(rfc822|global)(-headers)?$/;
const ORIGINAL_HEADER = /^(return-path|received|message-id):/im;
const RECIPIENT_LINE = /^ {0,8}<?([\w.+'-]{1,64}@[\w.-]{1,189})>?(?::|$)/gm;
const SMTP_ERROR = /(?<![\w.])[45][0-5]\d[ -].+/;
const DELAY_NOTICE =
  /\bdelay(ed)?\b|warning (message )?only|\bwill (retry|be retried|(keep|continue) (trying|to try))|not yet been delivered/i;
const FINAL_NOTICE = /\bpermanent (error|failure)|\bgiv(en|ing) up\b/i;

function readParts(attachments, mimeTypePattern) {
  const contents = attachments
    .filter(({ mimeType }) => mimeTypePattern.test(mimeType))
    .map(({ content }) => content);
  return cleanText(Buffer.concat(contents).toString('utf8', 0, MAX_PART_BYTES));
}

/** Returns the first `name` field, less a type prefix such as "rfc822;". */
function readField(text, name) {
  const unfoldedText = text.replace(/\n[ \t]+/g, ' ');
  const field = new RegExp(`^${name}:(?: ?[\\w-]+;)?(.*)`, 'im');
  return unfoldedText.match(field)?.[1].trim() ?? '';
}

/** Reads the per-recipient blocks of an RFC 3464 report; null without any. */
function readStatusReport(report) {
  const blocks = report.split('\n\n').filter(text => readField(text, 'Action'));
  if (blocks.length === 0) {
    return null;
  }
  const failures = blocks.filter(block =>
    /^failed/i.test(readField(block, 'Action')),
  );
  const relevantBlocks = failures.length > 0 ? failures : blocks;
  return {
    isPermanent: failures.length > 0,
    reason: readField(relevantBlocks[0], 'Diagnostic-Code'),
    recipients: relevantBlocks.map(
      block =>
        readField(block, 'Original-Recipient') ||
        readField(block, 'Final-Recipient'),
    ),
  };
}

/** Reads a notice in prose, as Exim and qmail write it. */
function readProseNotice({ headers, text }) {
  const [notice] = text.split(ORIGINAL_HEADER, 1);
  return {
    isPermanent: FINAL_NOTICE.test(notice) || !DELAY_NOTICE.test(notice),
    reason: notice.match(SMTP_ERROR)?.[0],
    recipients:
      headers['x-failed-recipients']?.split(',') ??
      Array.from(notice.matchAll(RECIPIENT_LINE), match => match[1]),
  };
}

/** Describes which mail a bounce is about, whom it didn't reach, and why. */
export function readBounce(mail) {
  const notice = readProseNotice(mail);
  const { isPermanent, reason, recipients } =
    readStatusReport(readParts(mail.attachments, STATUS_PART)) ?? notice;
  const original = readParts(mail.attachments, ORIGINAL_PART) || mail.text;
  const addresses = recipients
    .map(recipient => recipient.replace(/[\s<>]/g, '').toLowerCase())
    .filter(Boolean);
  // Older references are earlier mails of the thread, which didn't bounce.
  const messageIds = [
    ...findMessageIds(readField(original, 'Message-ID')),
    ...mail.referencedMessageIds.slice(0, 1),
  ];
  return {
    isPermanent,
    reason: cleanLine(
      reason || notice.reason || DEFAULT_REASON,
      MAX_REASON_LENGTH,
    ),
    recipients: [...new Set(addresses)],
    originalMessageIds: [...new Set(messageIds)],
  };
}
