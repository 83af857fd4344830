import {
  customerEditSchema,
  customerMergeSchema,
} from '@kelpie/rules/customers/customerSchemas';
import { createTextSchema, idParamsSchema } from '@kelpie/rules/fields';
import { canSeeTicket } from '@kelpie/rules/permissions';
import {
  MAX_SEARCH_LENGTH,
  parseSearchQuery,
} from '@kelpie/rules/tickets/search';
import { z } from 'zod';
import {
  getVisibleCustomer,
  listCustomerTickets,
  searchCustomers,
} from './customerQueries.js';
import { editCustomer } from './editCustomer.js';
import { mergeCustomers } from './mergeCustomers.js';

// A ticket that the user may not see shows only its number, date and status.
function toHistoryEntry(user, ticket) {
  const { id, subject, number, status, createdAt } = ticket;
  return canSeeTicket(user, ticket)
    ? { id, subject, number, status, createdAt }
    : { number, status, createdAt };
}

async function addTicketHistory({ db, user }, customer) {
  const tickets = await listCustomerTickets(db, customer.id);
  return {
    ...customer,
    tickets: tickets.map(ticket => toHistoryEntry(user, ticket)),
  };
}

export const customerRoutes = [
  {
    method: 'GET',
    url: '/customers',
    summary: 'Search customers by name, email or phone',
    access: 'user',
    schema: {
      querystring: z.object({
        q: createTextSchema(MAX_SEARCH_LENGTH).default(''),
        cursor: createTextSchema(2000).optional(),
      }),
    },
    handler: ({ db, user, query }) =>
      searchCustomers(db, user, parseSearchQuery(query.q), query.cursor),
  },
  {
    method: 'GET',
    url: '/customers/:id',
    summary: 'Get a customer with their tickets',
    access: 'user',
    schema: { params: idParamsSchema },
    async handler(context) {
      const customer = await getVisibleCustomer(context, context.params.id);
      return addTicketHistory(context, customer);
    },
  },
  {
    method: 'PATCH',
    url: '/customers/:id',
    summary: 'Change fields of a customer',
    access: 'user',
    schema: { params: idParamsSchema, body: customerEditSchema },
    async handler(context) {
      const customer = await getVisibleCustomer(context, context.params.id);
      const updatedCustomer = await editCustomer(
        context,
        customer,
        context.body,
      );
      return addTicketHistory(context, updatedCustomer);
    },
  },
  {
    method: 'POST',
    url: '/customers/:id/merge',
    summary: 'Merge another customer into this one',
    access: 'admin',
    schema: { params: idParamsSchema, body: customerMergeSchema },
    async handler(context) {
      const { params, body } = context;
      const customer = await mergeCustomers(
        context,
        params.id,
        body.mergedCustomerId,
      );
      return addTicketHistory(context, customer);
    },
  },
];
