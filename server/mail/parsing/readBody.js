import { cleanText } from './cleanText.js';
import { convertHtmlToText } from './convertHtmlToText.js';
import { UnreadableMailError } from './UnreadableMailError.js';

const MAX_BODY_LENGTH = 100_000;
const MAX_PASTED_IMAGE_COUNT = 1000;
const FULL_TEXT_FILE_NAME = 'Full message.txt';

const PASTED_IMAGE = /src=["']data:(image\/[\w.+-]+);base64,([\w+/=\s]*)["']/gi;

/** Moves the images that some webmail embeds as data URLs out of `html`. */
function extractPastedImages(html) {
  const images = [];
  const remainingHtml = html.replace(PASTED_IMAGE, (_, contentType, base64) => {
    if (images.length === MAX_PASTED_IMAGE_COUNT) {
      throw new UnreadableMailError('It has too many pictures to read.');
    }
    images.push({ contentType, content: Buffer.from(base64, 'base64') });
    return '';
  });
  return { html: remainingHtml, images };
}

/**
 * HTML comes first: it is what the sender saw, it has no hard line wrapping,
 * and mailparser merges every body part into it, plain ones included.
 */
function selectText(html, plainText = '') {
  const htmlText = convertHtmlToText(html);
  if (htmlText === null && !plainText.trim()) {
    throw new UnreadableMailError(
      'Its formatting is too large or too deeply nested to read.',
    );
  }
  return htmlText?.trim() || plainText;
}

/**
 * Returns the body's text, and the files taken out of the body as mailparser
 * attachments. Text over MAX_BODY_LENGTH is truncated, and attached in full.
 */
export function readBody(parsedMail) {
  const { html, images } = extractPastedImages(parsedMail.html || '');
  const text = selectText(html, parsedMail.text);
  if (text.length <= MAX_BODY_LENGTH) {
    return { text: cleanText(text), parts: images };
  }
  const fullTextPart = {
    filename: FULL_TEXT_FILE_NAME,
    contentType: 'text/plain',
    content: Buffer.from(text),
  };
  return {
    text: `${cleanText(text.slice(0, MAX_BODY_LENGTH))}\n\n[The rest is in “${FULL_TEXT_FILE_NAME}”.]`,
    parts: [...images, fullTextPart],
  };
}
