import { idParamsSchema } from '@kelpie/rules/fields';
import { noteSchema } from '@kelpie/rules/tickets/ticketSchemas';
import { getTicketForQueuedWork } from '../tickets/ticketAccess.js';
import { insertNote } from './noteQueries.js';

export const noteFeature = {
  routes: [
    {
      method: 'POST',
      url: '/tickets/:id/notes',
      summary: 'Add an internal note',
      access: 'user',
      schema: { params: idParamsSchema, body: noteSchema },
      async handler(context) {
        const { db, user, params, body, now } = context;
        const ticket = await getTicketForQueuedWork(context, params.id);

        return insertNote(db, {
          ...body,
          ticketId: ticket.id,
          authorId: user.id,
          createdAt: now,
        });
      },
    },
  ],
};
