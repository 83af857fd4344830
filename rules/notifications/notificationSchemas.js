import { z } from 'zod';
import { idSchema } from '../fields.js';
import { MAX_UNREAD_COUNT, TYPES_BY_TOGGLE } from './notifications.js';

export const togglesSchema = z.partialRecord(
  z.enum(Object.keys(TYPES_BY_TOGGLE)),
  z.boolean(),
);

/** Without `ids`, every notification is marked as read. */
export const markReadSchema = z.object({
  ids: z.array(idSchema).max(MAX_UNREAD_COUNT).optional(),
});
