import { idParamsSchema, idSchema } from '@kelpie/rules/fields';
import {
  newTimeEntrySchema,
  timeEntryEditSchema,
} from '@kelpie/rules/time/timeSchemas';
import { getTicketForQueuedWork } from '../tickets/ticketAccess.js';
import {
  correctTimeEntry,
  createTimeEntry,
  getTicketEntry,
  getTimesheetEntry,
  removeTimeEntry,
} from './timeEntries.js';

export const timeEntryRoutes = [
  {
    method: 'POST',
    url: '/tickets/:id/time-entries',
    summary: 'Log time on a ticket',
    access: 'user',
    schema: { params: idParamsSchema, body: newTimeEntrySchema },
    async handler(context) {
      const ticket = await getTicketForQueuedWork(context, context.params.id);
      return createTimeEntry(context, ticket.id, context.body);
    },
  },
  {
    method: 'PATCH',
    url: '/tickets/:id/time-entries/:entryId',
    summary: 'Correct time on a ticket',
    access: 'user',
    schema: {
      params: idParamsSchema.extend({ entryId: idSchema }),
      body: timeEntryEditSchema,
    },
    async handler(context) {
      const { params, body } = context;
      const entry = await getTicketEntry(context, params.id, params.entryId);
      return correctTimeEntry(context, entry, body);
    },
  },
  {
    method: 'POST',
    url: '/time-entries',
    summary: 'Log time that belongs to no ticket',
    access: 'user',
    schema: { body: newTimeEntrySchema },
    handler: context => createTimeEntry(context, null, context.body),
  },
  {
    method: 'PATCH',
    url: '/time-entries/:id',
    summary: 'Correct any entry of a timesheet',
    access: 'user',
    schema: { params: idParamsSchema, body: timeEntryEditSchema },
    async handler(context) {
      const entry = await getTimesheetEntry(context, context.params.id);
      return correctTimeEntry(context, entry, context.body);
    },
  },
  {
    method: 'DELETE',
    url: '/time-entries/:id',
    summary: 'Remove a mistaken time entry',
    access: 'user',
    schema: { params: idParamsSchema },
    async handler(context) {
      const entry = await getTimesheetEntry(context, context.params.id);
      return removeTimeEntry(context, entry);
    },
  },
];
