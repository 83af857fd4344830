import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../fields.js';
import { RuleError } from '../RuleError.js';
import { MAX_LINE_COUNT, linesSchema } from './lineItems.js';

export const DEFAULT_VALIDITY_DAYS = 30;
export const MAX_COMMENT_LENGTH = 1000;

export const quoteSchema = z.object({
  id: idSchema.optional(),
  lines: linesSchema,
  expiryDate: dateSchema.optional(),
});

export const quoteAnswerSchema = z.object({
  status: z.enum(['accepted', 'declined'], 'Choose to accept or decline'),
  comment: z
    .string()
    // A browser counts a line break as one character, but submits it as two.
    .overwrite(text => text.replace(/\r\n/g, '\n'))
    .pipe(createTextSchema(MAX_COMMENT_LENGTH))
    .default(''),
});

/** `extraIds` are the time entries and parts that the quoted price doesn't cover. */
export const quoteInvoiceSchema = z
  .object({
    extraIds: z
      .array(idSchema)
      .max(MAX_LINE_COUNT, `Choose ${MAX_LINE_COUNT} extras or fewer`)
      .optional(),
  })
  .nullish();

/** The stored `status`, or 'expired' or 'invoiced', which are derived. */
export function getQuoteState(quote, today) {
  if (quote.invoiceId) {
    return 'invoiced';
  }
  return quote.status === 'sent' && quote.expiryDate < today
    ? 'expired'
    : quote.status;
}

export function isInvoiceableQuote(quote) {
  return quote.status === 'accepted' && !quote.invoiceId;
}

/** Whether staff can still record an answer or withdraw it. They may honour an expired quote. */
export function canChangeQuote(quote) {
  return quote.status !== 'withdrawn' && !quote.invoiceId;
}

export function assertQuoteChangeable(quote) {
  if (!canChangeQuote(quote)) {
    throw new RuleError(
      'quote_not_changeable',
      `${quote.number} has been ${quote.invoiceId ? 'invoiced' : 'withdrawn'}`,
      409,
    );
  }
}
