import { createHash } from 'node:crypto';
import {
  MAX_INBOUND_MAIL_BYTES,
  MAX_INBOUND_MAIL_MEGABYTES,
} from '@kelpie/rules/mail/mailLimits';
import { parseInboundMail } from '../parsing/parseInboundMail.js';
import { UnreadableMailError } from '../parsing/UnreadableMailError.js';

/** Streams the Buffers of `source` to a file, so that a mail of any size is kept. */
export async function storeRawMail(saveFile, source) {
  const hash = createHash('sha256');
  let sizeBytes = 0;

  async function* measureChunks() {
    for await (const chunk of source) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }

  const storageKey = await saveFile(measureChunks());
  return { storageKey, sizeBytes, contentHash: hash.digest('hex') };
}

/** Parses a stored raw mail. Its `attachments` are saved with `saveFile`, and have a key in place of their content. */
export async function unpackRawMail(
  fileStore,
  saveFile,
  { storageKey, sizeBytes },
) {
  if (sizeBytes > MAX_INBOUND_MAIL_BYTES) {
    throw new UnreadableMailError(
      `It is larger than ${MAX_INBOUND_MAIL_MEGABYTES} MB.`,
    );
  }
  const mail = await parseInboundMail(await fileStore.readFile(storageKey));

  const attachments = [];
  for (const { content, ...metadata } of mail.attachments) {
    attachments.push({
      ...metadata,
      sizeBytes: content.length,
      storageKey: await saveFile(content),
    });
  }
  return { ...mail, attachments };
}
