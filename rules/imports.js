import { z } from 'zod';
import { formatCount } from './formatCount.js';
import { RuleError } from './RuleError.js';

export const MAX_IMPORT_BYTES = 10_000_000;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const IMPORT_LIMITS_TEXT = `${formatCount(MAX_IMPORT_ROW_COUNT, 'row')} and ${MAX_IMPORT_BYTES / 1_000_000} MB`;

export function createImportTooLargeError() {
  return new RuleError(
    'too_large',
    `A file can have up to ${IMPORT_LIMITS_TEXT}. Split this one, and import each part`,
    413,
  );
}

export const importQuerySchema = z.object({
  preview: z.stringbool().default(false),
});

export const priceImportQuerySchema = importQuerySchema.extend({
  pricesIncludeGst: z.stringbool().default(false),
});
