import { z } from 'zod';
import { newCustomerSchema, siteFields } from '../customers/customerSchemas.js';
import { createTextSchema, idSchema, instantSchema } from '../fields.js';
import { MAX_SEARCH_LENGTH } from './search.js';
import { PRIORITIES } from './ticketPriority.js';
import { STATUSES } from './ticketStatus.js';

export const MAX_SUBJECT_LENGTH = 300;
export const MAX_NOTE_LENGTH = 5000;
const MAX_ENQUIRY_LENGTH = 20_000;
const MAX_BULK_TICKET_COUNT = 500;

const ONE_CUSTOMER_ISSUE = {
  message: 'Choose a customer or enter a new one',
  path: ['customer'],
};

const subjectSchema = createTextSchema(MAX_SUBJECT_LENGTH, 'Enter a subject');

export const newTicketSchema = z
  .object({
    id: idSchema.optional(),
    subject: subjectSchema,
    enquiry: createTextSchema(MAX_ENQUIRY_LENGTH).optional(),
    priority: z.enum(PRIORITIES).optional(),
    assigneeId: idSchema.nullish(),
    customerId: idSchema.optional(),
    customer: newCustomerSchema.optional(),
    ...siteFields,
  })
  .refine(
    ticket => Boolean(ticket.customerId) !== Boolean(ticket.customer),
    ONE_CUSTOMER_ISSUE,
  );

export const ticketEditSchema = z
  .object({
    subject: subjectSchema,
    status: z.enum(STATUSES),
    fromStatus: z.enum(STATUSES),
    priority: z.enum(PRIORITIES),
    assigneeId: idSchema.nullable(),
    fromAssigneeId: idSchema.nullable(),
    scheduledStart: instantSchema.nullable(),
    scheduledEnd: instantSchema.nullable(),
    customerId: idSchema,
    customer: newCustomerSchema,
    ...siteFields,
  })
  .partial()
  .refine(edit => !edit.status || edit.fromStatus, {
    message:
      'A status change needs fromStatus, the status that it started from',
    path: ['fromStatus'],
  })
  .refine(edit => !(edit.customerId && edit.customer), ONE_CUSTOMER_ISSUE);

export const duplicateSchema = z.object({ duplicateOfId: idSchema });

export const ticketListQuerySchema = z
  .object({
    tab: z.enum(['mine', 'unassigned', 'all']),
    status: z.enum(STATUSES),
    q: createTextSchema(MAX_SEARCH_LENGTH),
    cursor: createTextSchema(200),
  })
  .partial();

export const ticketIdsSchema = z.object({
  ids: z
    .array(idSchema)
    .min(1, 'Choose at least one ticket')
    .max(
      MAX_BULK_TICKET_COUNT,
      `Choose ${MAX_BULK_TICKET_COUNT} tickets or fewer`,
    ),
});

export const noteSchema = z.object({
  id: idSchema.optional(),
  body: createTextSchema(MAX_NOTE_LENGTH, 'Write a note first'),
});
