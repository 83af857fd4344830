import { z } from 'zod';
import { createTextSchema, emailSchema, idSchema } from '../fields.js';
import { ROLE_LABELS } from './userLabels.js';

export const userDetailsSchema = z.object({
  name: createTextSchema(100, 'Enter a name').transform(name =>
    name.replace(/\s+/g, ' '),
  ),
  email: emailSchema,
  role: z.enum(Object.keys(ROLE_LABELS), 'Choose a role'),
  isContractor: z.boolean(),
});

export const newUserSchema = userDetailsSchema
  .partial({ isContractor: true })
  .extend({ id: idSchema.optional() });

export const userEditSchema = userDetailsSchema
  .extend({ signatureHtml: createTextSchema(10_000), active: z.boolean() })
  .partial();

export const reassignmentSchema = z.object({ assigneeId: idSchema.nullable() });
