import { assertPartNotInvoiced, partSchema } from '@kelpie/rules/billing/parts';
import { idParamsSchema, idSchema } from '@kelpie/rules/fields';
import { canSeeTicket } from '@kelpie/rules/permissions';
import { errors } from '../errors.js';
import { findCoveringInvoiceId } from '../quotes/quoteQueries.js';
import { getTicketForQueuedWork } from '../tickets/ticketAccess.js';
import { deletePart, findPart, insertPart } from './partQueries.js';

export const partRoutes = [
  {
    method: 'POST',
    url: '/tickets/:id/parts',
    summary: 'Record a fitted part',
    access: 'user',
    schema: { params: idParamsSchema, body: partSchema },
    async handler(context) {
      const { db, user, params, body, now } = context;
      const ticket = await getTicketForQueuedWork(context, params.id);
      const fittedAt = body.fittedAt ?? now;

      return insertPart(db, {
        ...body,
        ticketId: ticket.id,
        userId: user.id,
        invoiceId: await findCoveringInvoiceId(db, ticket.id, fittedAt),
        fittedAt,
        createdAt: now,
      });
    },
  },
  {
    method: 'DELETE',
    url: '/tickets/:id/parts/:partId',
    summary: 'Remove a part that is not invoiced',
    access: 'user',
    schema: { params: idParamsSchema.extend({ partId: idSchema }) },
    async handler(context) {
      const { db, user, params } = context;
      const ticket = await getTicketForQueuedWork(context, params.id);
      const part = await findPart(db, ticket.id, params.partId);
      // A user who has lost access to the ticket can remove only their own parts.
      if (!part || !(canSeeTicket(user, ticket) || part.userId === user.id)) {
        throw errors.notFound('part');
      }

      assertPartNotInvoiced(part);
      await deletePart(db, part.id);
      return part;
    },
  },
];
