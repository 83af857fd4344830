import { z } from 'zod';
import { errors } from '../errors.js';

export const PAGE_SIZE = 50;

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
});

/** Decodes the sort key of a page's last row, validated by `keySchema`. */
export function decodeCursor(cursor, keySchema) {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw errors.invalidInput('cursor is not a value that this list returned');
  }
}

/** Builds a list response from a query that was limited to PAGE_SIZE + 1 rows. */
export function buildPage(rows, getSortKey) {
  const items = rows.slice(0, PAGE_SIZE);
  const nextCursor =
    rows.length > PAGE_SIZE
      ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString(
          'base64url',
        )
      : null;
  return { items, nextCursor };
}

/** Builds the response of a list that has a single page. */
export function buildList(items) {
  return { items, nextCursor: null };
}
