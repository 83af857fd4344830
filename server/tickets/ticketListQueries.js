import { idSchema, instantSchema } from '@kelpie/rules/fields';
import { parseSearchQuery } from '@kelpie/rules/search';
import { sql } from 'kysely';
import { z } from 'zod';
import { PAGE_SIZE, buildPage, decodeCursor } from '../database/pagination.js';
import { buildVisibilityFilter } from './ticketAccess.js';
import { buildTicketSearchFilter } from './ticketSearch.js';

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);

const CARD_COLUMNS = [
  'tickets.id',
  'tickets.number',
  'tickets.subject',
  'tickets.status',
  'tickets.priority',
  'tickets.assigneeId',
  'tickets.suburb',
  'tickets.scheduledStart',
  'tickets.lastActivityAt',
  'tickets.customerId',
  'customers.name as customerName',
];

function buildFilters(user, { tab, status, q, cursor }) {
  const filters = [buildVisibilityFilter(user)];

  if (tab === 'mine') {
    filters.push(sql`tickets.assignee_id = ${user.id}`);
  } else if (tab === 'unassigned') {
    filters.push(sql`tickets.assignee_id is null`);
  }
  if (status) {
    filters.push(sql`tickets.status = ${sql.lit(status)}`);
  } else if (!q) {
    filters.push(sql`tickets.status <> 'closed'`);
  }
  if (q) {
    filters.push(buildTicketSearchFilter(parseSearchQuery(q)));
  }
  if (cursor) {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    filters.push(
      sql`(tickets.is_urgent, tickets.last_activity_at, tickets.id) < (${sql.join(sortKey)})`,
    );
  }
  return filters;
}

export async function listTicketCards(db, user, query) {
  const cards = await db
    .selectFrom('tickets')
    .innerJoin('customers', 'customers.id', 'tickets.customerId')
    .select(CARD_COLUMNS)
    .where(({ and }) => and(buildFilters(user, query)))
    .orderBy('tickets.isUrgent', 'desc')
    .orderBy('tickets.lastActivityAt', 'desc')
    .orderBy('tickets.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();

  return buildPage(cards, card => [
    card.priority === 'urgent',
    card.lastActivityAt,
    card.id,
  ]);
}
