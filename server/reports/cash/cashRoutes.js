import { idParamsSchema } from '@kelpie/rules/fields';
import { handInSchema } from '@kelpie/rules/reports/cashSchemas';
import { z } from 'zod';
import {
  buildPage,
  decodeCursor,
  pageQuerySchema,
} from '../../database/pagination.js';
import { getManagedUser } from '../../users/userAccess.js';
import { listCashEntries } from './cashQueries.js';
import { recordHandIn, undoHandIn } from './heldCash.js';

const entryIdSchema = z.coerce.number().int().positive();

function getHolder(context) {
  return getManagedUser(context, context.params.id);
}

export const cashRoutes = [
  {
    method: 'GET',
    url: '/users/:id/cash-entries',
    summary: 'List the cash that a user took and handed in, newest first',
    access: 'admin',
    schema: { params: idParamsSchema, querystring: pageQuerySchema },
    async handler(context) {
      const { cursor } = context.query;
      const beforeId = cursor && decodeCursor(cursor, entryIdSchema);
      const holder = await getHolder(context);
      const entries = await listCashEntries(context.db, holder.id, beforeId);
      return buildPage(entries, entry => entry.id);
    },
  },
  {
    method: 'POST',
    url: '/users/:id/cash-hand-ins',
    summary: 'Record cash that a user handed in',
    access: 'admin',
    schema: { params: idParamsSchema, body: handInSchema },
    async handler(context) {
      return recordHandIn(context, await getHolder(context), context.body);
    },
  },
  {
    method: 'POST',
    url: '/users/:id/cash-hand-ins/:entryId/undo',
    summary: 'Undo a hand-in that was recorded by mistake',
    access: 'admin',
    schema: { params: idParamsSchema.extend({ entryId: entryIdSchema }) },
    async handler(context) {
      const holder = await getHolder(context);
      return undoHandIn(context, holder, context.params.entryId);
    },
  },
];
