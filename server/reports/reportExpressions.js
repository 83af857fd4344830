import { sql } from 'kysely';

/** Both ends are included, and an undefined end is open. */
export function isInDateRange(column, { from = '-infinity', to = 'infinity' }) {
  return sql`${sql.ref(column)} between ${from} and ${to}`;
}

/** A left join's condition, under which a deleted ticket's money is listed with no ticket. */
export function onUndeletedTicket(ticketIdColumn) {
  return join =>
    join
      .onRef('tickets.id', '=', ticketIdColumn)
      .on('tickets.deleted', '=', false);
}
