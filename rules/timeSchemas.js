import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from './fields.js';

export const MAX_DESCRIPTION_LENGTH = 300;

export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH);

export const timeEntryEditSchema = z
  .object({
    start: instantSchema,
    end: instantSchema,
    billable: z.boolean(),
    description: descriptionSchema,
  })
  .partial();

export const newTimeEntrySchema = timeEntryEditSchema.extend({
  id: idSchema.optional(),
  start: instantSchema,
  end: instantSchema,
});
