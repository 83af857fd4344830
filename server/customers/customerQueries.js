import { getPhoneDigits } from '@kelpie/rules/customers/phone';
import { createTextSchema, idSchema } from '@kelpie/rules/fields';
import { canSeeAllCustomers } from '@kelpie/rules/permissions';
import { sql } from 'kysely';
import { z } from 'zod';
import { containsAnyOf } from '../database/expressions.js';
import { PAGE_SIZE, buildPage, decodeCursor } from '../database/pagination.js';
import { errors } from '../errors.js';
import { buildVisibilityFilter } from '../tickets/ticketAccess.js';

export const CUSTOMER_FIELDS = [
  'id',
  'name',
  'email',
  'phone',
  'siteAddress',
  'suburb',
  'createdAt',
];

const sortKeySchema = z.tuple([createTextSchema(1000), idSchema]);

function selectVisibleCustomers(db, user) {
  const query = db
    .selectFrom('customers')
    .select(CUSTOMER_FIELDS)
    .where('mergedIntoId', 'is', null);
  return canSeeAllCustomers(user)
    ? query
    : query.where(
        sql`exists (
          select from tickets
          where tickets.customer_id = customers.id and ${buildVisibilityFilter(user)}
        )`,
      );
}

/**
 * The id of the oldest customer that matches `filter` or, after a merge, of its
 * survivor. In a transaction, a merge of that customer waits until it ends.
 */
export function selectSurvivorId(db, filter) {
  return db
    .selectFrom('customers')
    .select(sql`coalesce(merged_into_id, id)`.as('id'))
    .where(filter)
    .orderBy('createdAt')
    .limit(sql.lit(1))
    .$if(db.isTransaction, query => query.forKeyShare());
}

export async function getVisibleCustomer({ db, user }, customerId) {
  const customer = await selectVisibleCustomers(db, user)
    .where('id', '=', selectSurvivorId(db, sql`id = ${customerId}`))
    .executeTakeFirst();
  if (!customer) {
    throw errors.notFound('customer');
  }
  return customer;
}

/** Conditions on `customers`, for the search terms that could be an email address or a phone. */
export function listContactFilters({ text, phoneDigits }) {
  return [
    text.includes('@') && sql`email = ${text}`,
    phoneDigits && containsAnyOf(sql`phone_digits`, [phoneDigits]),
  ].filter(Boolean);
}

function buildCustomerSearchFilter(terms) {
  const filters = [
    containsAnyOf(sql`search_name`, terms.spellings),
    ...listContactFilters(terms),
  ];
  return sql`(${sql.join(filters, sql` or `)})`;
}

export async function searchCustomers(db, user, terms, cursor) {
  const customers = await selectVisibleCustomers(db, user)
    .where(buildCustomerSearchFilter(terms))
    .$if(Boolean(cursor), query =>
      query.where(
        sql`(name, id) > (${sql.join(decodeCursor(cursor, sortKeySchema))})`,
      ),
    )
    .orderBy('name')
    .orderBy('id')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  return buildPage(customers, ({ name, id }) => [name, id]);
}

export function listCustomerTickets(db, customerId) {
  return db
    .selectFrom('tickets')
    .select(['id', 'number', 'subject', 'status', 'assigneeId', 'createdAt'])
    .where('customerId', '=', customerId)
    .where('deleted', '=', false)
    .orderBy('number', 'desc')
    .execute();
}

export function toCustomerRow(fields) {
  return fields.phone === undefined
    ? fields
    : { ...fields, phoneDigits: getPhoneDigits(fields.phone) };
}

export function insertCustomer({ db, now }, fields) {
  return db
    .insertInto('customers')
    .values({ ...toCustomerRow(fields), createdAt: now })
    .returning(CUSTOMER_FIELDS)
    .executeTakeFirstOrThrow();
}

export async function updateCustomer(db, customer, changes) {
  if (Object.keys(changes).length === 0) {
    return customer;
  }
  return db
    .updateTable('customers')
    .set(toCustomerRow(changes))
    .where('id', '=', customer.id)
    .returning(CUSTOMER_FIELDS)
    .executeTakeFirstOrThrow();
}
