import { sql } from 'kysely';
import { buildPage } from '../database/pagination.js';
import { buildObjectSql } from './jsonSql.js';
import { buildVisibilityFilter } from './ticketAccess.js';
import {
  IS_UNCLOSED,
  ORDER_AND_LIMIT,
  buildListFilter,
  getSortKey,
} from './ticketListSql.js';
import { buildTicketSearchFilter } from './ticketSearch.js';

export const CARD_FIELDS = [
  'id',
  'number',
  'subject',
  'status',
  'priority',
  'assigneeId',
  'suburb',
  'scheduledStart',
  'lastActivityAt',
  'customerId',
  'customerName',
];

const CARD_JSON = sql.raw(
  buildObjectSql({ table: 'tickets', fields: CARD_FIELDS }),
);

function buildQueryFilter(user, query) {
  if (query.q) {
    return buildTicketSearchFilter(user, query);
  }
  const listFilter = buildListFilter(user, query);
  return query.status ? listFilter : sql`${listFilter} and ${IS_UNCLOSED}`;
}

/** A page of cards as JSON text. PostgreSQL writes the cards, and only the cursor's is parsed. */
export async function getTicketPageJson(db, user, query) {
  const { rows } = await sql`
    select ${CARD_JSON}::text as card from (
      select * from tickets where ${buildQueryFilter(user, query)} ${ORDER_AND_LIMIT}
    ) tickets
    where ${buildVisibilityFilter(user)}
  `.execute(db);

  const { items, nextCursor } = buildPage(
    rows.map(row => row.card),
    cardJson => getSortKey(JSON.parse(cardJson)),
  );
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
