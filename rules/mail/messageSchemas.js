import { z } from 'zod';
import { emailSchema, idSchema } from '../fields.js';
import { hasVisibleText, richTextSchema } from './richText.js';

export const MAX_RECIPIENT_COUNT = 20;
const MAX_ATTACHMENT_COUNT = 50;

export const EMPTY_REPLY_MESSAGE = 'Write your reply first';

const addressListSchema = z
  .array(emailSchema)
  .max(MAX_RECIPIENT_COUNT, `Use ${MAX_RECIPIENT_COUNT} addresses or fewer`);
const toSchema = addressListSchema.min(1, 'Add an address to send to');
export const replyBodySchema = richTextSchema.refine(
  hasVisibleText,
  EMPTY_REPLY_MESSAGE,
);

export const replySchema = z.object({
  id: idSchema.optional(),
  to: toSchema.optional(),
  cc: addressListSchema.optional(),
  bodyHtml: replyBodySchema,
  attachmentIds: z
    .array(idSchema)
    .max(MAX_ATTACHMENT_COUNT, `Attach ${MAX_ATTACHMENT_COUNT} files or fewer`)
    .optional(),
  awaitCustomer: z.boolean().optional(),
});

/** `to` replaces the addresses of a mail that failed because they were wrong. */
export const retrySchema = z.object({ to: toSchema.optional() }).nullish();

export const draftSchema = z.object({ bodyHtml: richTextSchema });

export const addressSchema = z.object({ email: emailSchema });
