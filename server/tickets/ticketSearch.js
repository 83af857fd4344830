import { isAdmin } from '@kelpie/rules/permissions';
import { parseSearchQuery } from '@kelpie/rules/tickets/search';
import { sql } from 'kysely';
import { listContactFilters } from '../customers/customerQueries.js';
import { containsAnyOf } from '../database/expressions.js';
import {
  IS_UNCLOSED,
  ORDER_AND_LIMIT,
  SORT_KEY,
  buildListFilter,
  buildStatusFilter,
} from './ticketListSql.js';

/** Splits the searched tickets into ranges that one index each holds in list order. */
function listRangeFilters(user, { tab, status, cursor }) {
  const tabs = tab || isAdmin(user) ? [tab] : ['mine', 'unassigned'];
  const statusFilters = status
    ? [buildStatusFilter(status)]
    : [IS_UNCLOSED, buildStatusFilter('closed')];

  return tabs
    .map(rangeTab => buildListFilter(user, { tab: rangeTab, cursor }))
    .flatMap(tabFilter =>
      statusFilters.map(statusFilter => sql`${tabFilter} and ${statusFilter}`),
    );
}

/** Matches by ticket number, invoice number, email or phone, for the terms that could be one. */
function listIdentifierFilters(terms) {
  const { ticketNumber, invoiceNumber } = terms;
  return [
    ticketNumber && sql`number = ${ticketNumber}`,
    invoiceNumber &&
      sql`id = (select ticket_id from invoices where number = ${invoiceNumber})`,
    ...listContactFilters(terms).map(
      filter =>
        sql`customer_id = any(array(select id from customers where ${filter}))`,
    ),
  ].filter(Boolean);
}

/**
 * The condition on `tickets` for one page of matches. Each subquery stops at a
 * full page, so common text is read in list order, and rare text by its trigrams.
 */
export function buildTicketSearchFilter(user, query) {
  const terms = parseSearchQuery(query.q);
  const textFilter = containsAnyOf(sql`search_text`, terms.spellings);
  const listFilter = buildListFilter(user, query);

  const subqueries = [
    ...listRangeFilters(user, query).map(
      filter => sql`${filter} and ${textFilter}`,
    ),
    ...listIdentifierFilters(terms).map(
      filter => sql`${filter} and ${listFilter}`,
    ),
  ].map(
    filter =>
      sql`(select ${SORT_KEY} from tickets where ${filter} ${ORDER_AND_LIMIT})`,
  );

  return sql`id = any(array(
    select id from (${sql.join(subqueries, sql` union `)}) matches ${ORDER_AND_LIMIT}
  ))`;
}
