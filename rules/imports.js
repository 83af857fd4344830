import { z } from 'zod';
import { RuleError } from './RuleError.js';

export const MAX_IMPORT_BYTES = 10_000_000;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const IMPORT_LIMITS_TEXT = `${MAX_IMPORT_ROW_COUNT.toLocaleString('en-AU')} rows and ${MAX_IMPORT_BYTES / 1_000_000} MB`;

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
