import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../fields.js';

export const MAX_DESCRIPTION_LENGTH = 300;
const MAX_APPROVAL_COUNT = 1000;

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

export const weekQuerySchema = z.object({ weekOf: dateSchema.optional() });

export const timesheetQuerySchema = weekQuerySchema.extend({
  userId: idSchema.optional(),
});

export const approvalSchema = z.object({
  weekOf: dateSchema,
  timesheets: z
    .array(z.object({ userId: idSchema, totalMinutes: z.int().min(0) }))
    .min(1, 'Choose at least one person')
    .max(MAX_APPROVAL_COUNT, `Choose ${MAX_APPROVAL_COUNT} people or fewer`)
    .refine(
      items => new Set(items.map(item => item.userId)).size === items.length,
      'Choose each person once',
    ),
});

export const reopeningSchema = z.object({
  weekOf: dateSchema,
  userId: idSchema,
});
