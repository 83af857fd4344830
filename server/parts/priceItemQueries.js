import { RuleError } from '@kelpie/rules/RuleError';
import { isUniqueViolation } from '../database/databaseErrors.js';

const PRICE_ITEM_FIELDS = ['id', 'code', 'description', 'unitCents'];

export function listPriceItems(db) {
  return db
    .selectFrom('priceItems')
    .select(PRICE_ITEM_FIELDS)
    .orderBy(({ fn }) => fn('lower', ['description']))
    .orderBy('id')
    .execute();
}

export async function countPriceItems(db) {
  const { itemCount } = await db
    .selectFrom('priceItems')
    .select(({ fn }) => fn.countAll().as('itemCount'))
    .executeTakeFirstOrThrow();
  return itemCount;
}

async function savePriceItem(query, { code }) {
  try {
    return await query.returning(PRICE_ITEM_FIELDS).executeTakeFirst();
  } catch (error) {
    if (isUniqueViolation(error)) {
      throw new RuleError(
        'duplicate_price_item',
        `The price list already has an item with this ${code ? 'code' : 'description'}`,
        409,
      );
    }
    throw error;
  }
}

export function insertPriceItem(db, values) {
  return savePriceItem(db.insertInto('priceItems').values(values), values);
}

export function updatePriceItem(db, itemId, values) {
  const query = db
    .updateTable('priceItems')
    .set(values)
    .where('id', '=', itemId);
  return savePriceItem(query, values);
}

export async function deletePriceItem(db, itemId) {
  await db.deleteFrom('priceItems').where('id', '=', itemId).execute();
}
