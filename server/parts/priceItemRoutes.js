import {
  MAX_PRICE_ITEM_COUNT,
  priceItemSchema,
} from '@kelpie/rules/billing/priceList';
import { formatCount } from '@kelpie/rules/formatCount';
import { RuleError } from '@kelpie/rules/RuleError';
import { z } from 'zod';
import { buildList } from '../database/pagination.js';
import { errors } from '../errors.js';
import {
  countPriceItems,
  deletePriceItem,
  insertPriceItem,
  listPriceItems,
  updatePriceItem,
} from './priceItemQueries.js';

const itemParamsSchema = z.object({ id: z.coerce.number().pipe(z.int32()) });

export const priceItemRoutes = [
  {
    method: 'GET',
    url: '/price-items',
    summary: 'Get the price list',
    access: 'user',
    requestsPerMinute: 120,
    handler: async ({ db }) => buildList(await listPriceItems(db)),
  },
  {
    method: 'POST',
    url: '/price-items',
    summary: 'Add an item to the price list',
    access: 'admin',
    schema: { body: priceItemSchema },
    async handler({ db, body }) {
      if ((await countPriceItems(db)) >= MAX_PRICE_ITEM_COUNT) {
        throw new RuleError(
          'too_many_price_items',
          `The price list can hold ${formatCount(MAX_PRICE_ITEM_COUNT, 'item')}. Delete one first`,
        );
      }
      return insertPriceItem(db, body);
    },
  },
  {
    method: 'PUT',
    url: '/price-items/:id',
    summary: 'Change an item of the price list',
    access: 'admin',
    schema: { params: itemParamsSchema, body: priceItemSchema },
    async handler({ db, params, body }) {
      const priceItem = await updatePriceItem(db, params.id, body);
      if (!priceItem) {
        throw errors.notFound('item');
      }
      return priceItem;
    },
  },
  {
    method: 'DELETE',
    url: '/price-items/:id',
    summary: 'Delete an item from the price list',
    access: 'admin',
    schema: { params: itemParamsSchema },
    handler: ({ db, params }) => deletePriceItem(db, params.id),
  },
];
