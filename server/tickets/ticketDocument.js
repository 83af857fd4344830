import { sql } from 'kysely';
import { CUSTOMER_FIELDS } from '../customers/customerQueries.js';
import { isAnyOfFew } from '../database/expressions.js';
import { precompileQuery } from '../database/precompileQuery.js';
import { buildObjectSql, toSnakeCase } from './jsonSql.js';
import { TICKET_FIELDS } from './ticketQueries.js';
import { ticketSections } from './ticketSections.js';

function buildSectionSql(section) {
  const table = toSnakeCase(section.table);
  return `array(
    select ${buildObjectSql(section)} from ${table}
    where ${table}.ticket_id = tickets.id
    order by ${table}.created_at, ${table}.id
  )`;
}

const CUSTOMER_SQL = `(
  select ${buildObjectSql({ table: 'customers', fields: CUSTOMER_FIELDS })}
  from customers where customers.id = tickets.customer_id
)`;

// The reader may not be allowed to see a linked ticket, so only its id and number are given.
const LINKED_TICKETS_SQL = `array(
  select json_build_object('id', linked.id, 'number', linked.number)
  from tickets linked
  where (linked.id = tickets.duplicate_of_id or linked.duplicate_of_id = tickets.id)
    and not linked.deleted
  order by linked.number
)`;

// One statement reads one snapshot, so a document always matches its revision.
const DOCUMENT_SQL = `select assignee_id, deleted, ${buildObjectSql({
  table: 'tickets',
  fields: TICKET_FIELDS,
  computedFields: {
    customer: CUSTOMER_SQL,
    linkedTickets: LINKED_TICKETS_SQL,
    ...Object.fromEntries(
      ticketSections.map(section => [section.name, buildSectionSql(section)]),
    ),
  },
})}::text as json from tickets`;

const selectDocument = precompileQuery(
  (_db, { ticketId }) => sql`${sql.raw(DOCUMENT_SQL)} where id = ${ticketId}`,
);

const selectDocuments = precompileQuery(
  (_db, { ticketIds }) =>
    sql`${sql.raw(DOCUMENT_SQL)} where ${isAnyOfFew('id', ticketIds, 'uuid')}`,
);

/**
 * A ticket with its customer and every record on it, as the text `json`, beside
 * the fields that the caller needs to check its visibility.
 */
export async function findSerializedTicket(db, ticketId) {
  const [ticket] = await selectDocument(db, { ticketId });
  return ticket;
}

/** The parsed document. The caller checks visibility. */
export async function findTicketDocument(db, ticketId) {
  const ticket = await findSerializedTicket(db, ticketId);
  return ticket && JSON.parse(ticket.json);
}

export async function listTicketDocuments(db, ticketIds) {
  const tickets = await selectDocuments(db, { ticketIds });
  return tickets.map(ticket => JSON.parse(ticket.json));
}
