import { sql } from 'kysely';
import { buildCustomerSearchFilter } from '../customers/customerQueries.js';
import { toContainsPattern } from '../database/expressions.js';

/** A UNION lets each term use its own index. An OR across the customer join uses none. */
export function buildTicketSearchFilter(terms) {
  const patterns = terms.spellings.map(toContainsPattern);

  return sql`tickets.id in (
    select id from tickets where number = ${terms.ticketNumber}
    union
    select id from tickets where subject ilike any(${patterns}) or suburb ilike any(${patterns})
    union
    select ticket_id from invoices where number = ${terms.invoiceNumber}
    union
    select id from tickets where customer_id = any(array(
      select id from customers where ${buildCustomerSearchFilter(terms)}
    ))
  )`;
}
