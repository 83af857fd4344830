import { createHash } from 'node:crypto';
import {
  MAX_INBOUND_MAIL_BYTES,
  MAX_INBOUND_MAIL_MEGABYTES,
} from '@kelpie/rules/mailLimits';
import { UnreadableMailError } from '../parsing/UnreadableMailError.js';
import { parseInboundMail } from '../parsing/parseInboundMail.js';

/** Streams the Buffers of `source` to a file, so that a mail of any size is kept. */
export async function storeRawMail(fileStore, source) {
  const hash = createHash('sha256');
  let sizeBytes = 0;

  async function* measureChunks() {
    for await (const chunk of source) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }

  const storageKey = await fileStore.saveFile(measureChunks());
  return { storageKey, sizeBytes, contentHash: hash.digest('hex') };
}

export async function parseRawMail(fileStore, { storageKey, sizeBytes }) {
  if (sizeBytes > MAX_INBOUND_MAIL_BYTES) {
    throw new UnreadableMailError(
      `It is larger than ${MAX_INBOUND_MAIL_MEGABYTES} MB.`,
    );
  }
  return parseInboundMail(await fileStore.readFile(storageKey));
}
