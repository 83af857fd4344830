import { cleanText } from './cleanText.js';
import { convertHtmlToText } from './convertHtmlToText.js';
import { UnreadableMailError } from './UnreadableMailError.js';

const MAX_BODY_LENGTH = 100_000;
const FULL_TEXT_FILE_NAME = 'Full message.txt';

/**
 * HTML comes first: it is what the sender saw, it has no hard line wrapping,
 * and mailparser merges every body part into it, plain ones included.
 */
function extractText({ html, text = '' }) {
  const htmlText = convertHtmlToText(html || '');
  if (htmlText === null && !text.trim()) {
    throw new UnreadableMailError(
      'Its formatting is too large or too deeply nested to read.',
    );
  }
  return htmlText?.trim() || text;
}

/** Text over MAX_BODY_LENGTH is truncated, and attached in full as a file. */
export function readBody(parsedMail) {
  const text = extractText(parsedMail);
  if (text.length <= MAX_BODY_LENGTH) {
    return { text: cleanText(text), attachments: [] };
  }
  return {
    text: `${cleanText(text.slice(0, MAX_BODY_LENGTH))}\n\n[The rest is in “${FULL_TEXT_FILE_NAME}”.]`,
    attachments: [
      {
        fileName: FULL_TEXT_FILE_NAME,
        mimeType: 'text/plain',
        content: Buffer.from(text),
      },
    ],
  };
}
