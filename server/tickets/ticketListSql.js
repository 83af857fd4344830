import { idSchema, instantSchema } from '@kelpie/rules/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { PAGE_SIZE, decodeCursor } from '../database/pagination.js';
import { buildVisibilityFilter } from './ticketAccess.js';

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);

export const SORT_KEY = sql`is_urgent, last_activity_at, id`;

export const ORDER_AND_LIMIT = sql.raw(
  `order by is_urgent desc, last_activity_at desc, id desc limit ${PAGE_SIZE + 1}`,
);

export const IS_UNCLOSED = sql`status <> 'closed'`;

export function getSortKey(card) {
  return [card.priority === 'urgent', card.lastActivityAt, card.id];
}

// A literal, unlike a parameter, lets a prepared statement use a partial index.
export function buildStatusFilter(status) {
  return sql`status = ${sql.lit(status)}`;
}

// A tab implies visibility. Given both, PostgreSQL underestimates the rows and sorts them all.
function buildTabFilter(user, tab) {
  switch (tab) {
    case 'mine':
      return sql`not deleted and assignee_id = ${user.id}`;
    case 'unassigned':
      return sql`not deleted and assignee_id is null`;
    default:
      return buildVisibilityFilter(user);
  }
}

/** The condition on `tickets` for a list's optional `tab`, `status` and `cursor`. */
export function buildListFilter(user, { tab, status, cursor }) {
  const filters = [buildTabFilter(user, tab)];

  if (status) {
    filters.push(buildStatusFilter(status));
  }
  if (cursor) {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    filters.push(sql`(${SORT_KEY}) < (${sql.join(sortKey)})`);
  }
  return sql.join(filters, sql` and `);
}
