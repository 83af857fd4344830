import { createHash } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { classifyMail } from './classifyMail.js';
import { cleanLine } from './cleanText.js';
import { readAttachments } from './readAttachments.js';
import { readBody } from './readBody.js';
import { readBounce } from './readBounce.js';
import {
  findMessageIds,
  readAddresses,
  readHeaders,
  readReferencedMessageIds,
} from './readHeaders.js';
import { UnreadableMailError } from './UnreadableMailError.js';

const MAX_SUBJECT_LENGTH = 998;

const PARSER_OPTIONS = {
  checksumAlgo: false,
  // An attached mail stays one file, even when it is marked inline.
  ignoreEmbedded: true,
  keepCidLinks: true,
  keepDeliveryStatus: true,
  skipHtmlToText: true,
  skipTextLinks: true,
};

async function parseMime(rawMail) {
  try {
    return await simpleParser(rawMail, PARSER_OPTIONS);
  } catch (cause) {
    throw new UnreadableMailError(
      'It is damaged, or has too many parts or headers to read.',
      { cause },
    );
  }
}

/** A website form's From name is the site's, so it names only its own address. */
function selectSender(from, replyTo) {
  if (!replyTo || (replyTo.email === from?.email && !replyTo.name)) {
    return from;
  }
  return replyTo;
}

/** Hashes what the sender wrote, and nothing that changes in transit. */
function computeContentHash(mail) {
  const hash = createHash('sha256').update(
    JSON.stringify([
      // Without an ID, only the date tells today's "Yes" from last week's.
      mail.messageId ?? mail.headers.date,
      mail.referencedMessageIds,
      mail.sender,
      mail.to,
      mail.cc,
      mail.subject,
      mail.text,
    ]),
  );
  for (const { fileName, content } of mail.attachments) {
    hash.update(`\0${fileName}\0`);
    hash.update(content.toString('latin1').replaceAll('\r\n', '\n'), 'latin1');
  }
  return hash.digest('hex');
}

/**
 * Parses a raw RFC 5322 mail (a Buffer) into values that PostgreSQL can store.
 * `sender` is the customer, and is null only for an auto-reply or a bounce.
 * `messageId`, `from` and `bounce` may be null. Throws UnreadableMailError.
 */
export async function parseInboundMail(rawMail) {
  const parsedMail = await parseMime(rawMail);
  if (!parsedMail.headers?.size) {
    throw new UnreadableMailError('It is empty, or is not an email.');
  }
  const headers = readHeaders(parsedMail);
  const subject = cleanLine(parsedMail.subject ?? '', MAX_SUBJECT_LENGTH);
  const kind = classifyMail(headers, subject);
  const [from = null] = readAddresses(parsedMail.from);
  const [replyTo] = readAddresses(parsedMail.replyTo);
  const sender = selectSender(from, replyTo);
  if (kind === 'message' && !sender) {
    throw new UnreadableMailError('It has no sender’s address to reply to.');
  }
  const body = readBody(parsedMail);
  const mail = {
    kind,
    messageId: findMessageIds(parsedMail.messageId)[0] ?? null,
    referencedMessageIds: readReferencedMessageIds(parsedMail),
    from,
    sender,
    to: readAddresses(parsedMail.to),
    cc: readAddresses(parsedMail.cc),
    subject,
    text: body.text,
    attachments: readAttachments([...parsedMail.attachments, ...body.parts]),
    headers,
  };
  return {
    ...mail,
    contentHash: computeContentHash(mail),
    bounce: kind === 'bounce' ? readBounce(mail) : null,
  };
}
