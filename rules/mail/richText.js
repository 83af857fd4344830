import { z } from 'zod';
import { createTextSchema, isEmailAddress } from '../fields.js';

const MAX_RICH_TEXT_LENGTH = 50_000;

const PHONE_NUMBER = /^\+?[\d ()-]{6,20}$/;
const WEB_ADDRESS =
  /^(https?:\/\/)?[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]\S*)?$/i;
const INVALID_LINK_MESSAGE = 'Enter an address like example.com.au';

/** An emptied editor still holds markup, such as `<div><br></div>`. */
export function hasVisibleText(html) {
  return html.replace(/<[^<>]*>|&nbsp;/g, '').trim() !== '';
}

export const richTextSchema = createTextSchema(MAX_RICH_TEXT_LENGTH);

/** The URL for a web address, email or phone number as people type it, or '' for anything else. */
function toLinkUrl(typedText) {
  const text = typedText.replace(/^(mailto|tel):/i, '');
  if (WEB_ADDRESS.test(text)) {
    return /^https?:/i.test(text)
      ? text.replace(/^\w+/, scheme => scheme.toLowerCase())
      : `https://${text}`;
  }
  if (isEmailAddress(text)) {
    return `mailto:${text}`;
  }
  return PHONE_NUMBER.test(text) ? `tel:${text.replace(/[ ()-]/g, '')}` : '';
}

export const linkSchema = z.object({
  url: createTextSchema(2000, INVALID_LINK_MESSAGE)
    .transform(toLinkUrl)
    .refine(Boolean, INVALID_LINK_MESSAGE),
  text: createTextSchema(200),
});
