import { createTextSchema } from './fields.js';

const MAX_RICH_TEXT_LENGTH = 50_000;

/** An emptied editor still holds markup, such as `<div><br></div>`. */
export function hasVisibleText(html) {
  return html.replace(/<[^<>]*>|&nbsp;/g, '').trim() !== '';
}

export const richTextSchema = createTextSchema(MAX_RICH_TEXT_LENGTH);
