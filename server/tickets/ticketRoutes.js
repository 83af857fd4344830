import { idParamsSchema } from '@kelpie/rules/fields';
import { isAdmin } from '@kelpie/rules/permissions';
import {
  duplicateSchema,
  newTicketSchema,
  ticketEditSchema,
  ticketIdsSchema,
  ticketListQuerySchema,
} from '@kelpie/rules/tickets/ticketSchemas';
import { errors } from '../errors.js';
import { createTicketFromInput } from './createTicket.js';
import { closeAsDuplicate } from './duplicateTickets.js';
import { editTicket } from './editTicket.js';
import { assertTicketVisible } from './ticketAccess.js';
import { previewDeletion, setTicketsDeleted } from './ticketDeletion.js';
import { findSerializedTicket, findTicketDocument } from './ticketDocument.js';
import { getTicketPageJson } from './ticketListQueries.js';

export const ticketRoutes = [
  {
    method: 'GET',
    url: '/tickets',
    summary: 'List or search tickets',
    access: 'user',
    schema: { querystring: ticketListQuerySchema },
    handler({ db, user, query, reply }) {
      if (query.tab === 'all' && !isAdmin(user)) {
        throw errors.forbidden('Only an admin can list all tickets');
      }
      reply.type('application/json');
      return getTicketPageJson(db, user, query);
    },
  },
  {
    method: 'POST',
    url: '/tickets',
    summary: 'Create a ticket',
    access: 'user',
    schema: { body: newTicketSchema },
    async handler(context) {
      const ticket = await createTicketFromInput(context, context.body);
      return findTicketDocument(context.db, ticket.id);
    },
  },
  {
    method: 'GET',
    url: '/tickets/:id',
    summary: 'Get a ticket with its customer and timeline',
    access: 'user',
    schema: { params: idParamsSchema },
    async handler({ db, user, params, reply }) {
      const ticket = await findSerializedTicket(db, params.id);
      assertTicketVisible(user, ticket);
      reply.type('application/json');
      return ticket.json;
    },
  },
  {
    method: 'PATCH',
    url: '/tickets/:id',
    summary: 'Change fields of a ticket',
    access: 'user',
    schema: { params: idParamsSchema, body: ticketEditSchema },
    handler: context => editTicket(context, context.params.id, context.body),
  },
  {
    method: 'POST',
    url: '/tickets/:id/close-as-duplicate',
    summary: 'Close a ticket as a duplicate of another',
    access: 'user',
    schema: { params: idParamsSchema, body: duplicateSchema },
    handler: context =>
      closeAsDuplicate(context, context.params.id, context.body.duplicateOfId),
  },
  {
    method: 'POST',
    url: '/tickets/delete',
    summary: 'Soft-delete tickets',
    access: 'admin',
    schema: { body: ticketIdsSchema },
    handler: context => setTicketsDeleted(context, context.body.ids, true),
  },
  {
    method: 'POST',
    url: '/tickets/delete/preview',
    summary: 'Check whether tickets have hours or money, changing nothing',
    access: 'admin',
    managesTransaction: true,
    schema: { body: ticketIdsSchema },
    handler: ({ db, body }) => previewDeletion(db, body.ids),
  },
  {
    method: 'POST',
    url: '/tickets/restore',
    summary: 'Undo the deletion of tickets',
    access: 'admin',
    schema: { body: ticketIdsSchema },
    handler: context => setTicketsDeleted(context, context.body.ids, false),
  },
];
