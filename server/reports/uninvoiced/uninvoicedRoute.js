import { z } from 'zod';
import { getBusiness } from '../../business/businessQueries.js';
import {
  buildPage,
  decodeCursor,
  pageQuerySchema,
} from '../../database/pagination.js';
import { priceWork } from './priceWork.js';
import { listUninvoicedTickets } from './uninvoicedQueries.js';

const sortKeySchema = z.tuple([z.boolean(), z.int32()]);

export const uninvoicedRoute = {
  method: 'GET',
  url: '/reports/uninvoiced-work',
  summary: 'List tickets with billable work that is on no invoice',
  access: 'admin',
  schema: { querystring: pageQuerySchema },
  async handler(context) {
    const { cursor } = context.query;
    const after = cursor && decodeCursor(cursor, sortKeySchema);
    const business = await getBusiness(context.db);
    const tickets = await listUninvoicedTickets(context, after);
    return buildPage(
      tickets.map(ticket => priceWork(ticket, business)),
      ({ isActive, number }) => [isActive, number],
    );
  },
};
