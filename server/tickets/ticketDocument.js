import { CompiledQuery } from 'kysely';
import { CUSTOMER_FIELDS } from '../customers/customerQueries.js';
import { TICKET_FIELDS } from './ticketQueries.js';
import { ticketSections } from './ticketSections.js';

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function buildObjectSql({ table, fields, computedFields = {} }) {
  const columnEntries = fields.map(field => [
    field,
    `to_api_value(${toSnakeCase(table)}."${toSnakeCase(field)}")`,
  ]);
  const selectList = [...columnEntries, ...Object.entries(computedFields)]
    .map(([field, expression]) => `${expression} as "${field}"`)
    .join(', ');
  return `(select to_json(record) from (select ${selectList}) record)`;
}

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
const DOCUMENT_SQL = `select ${buildObjectSql({
  table: 'tickets',
  fields: TICKET_FIELDS,
  computedFields: {
    customer: CUSTOMER_SQL,
    linkedTickets: LINKED_TICKETS_SQL,
    ...Object.fromEntries(
      ticketSections.map(section => [section.name, buildSectionSql(section)]),
    ),
  },
})} as document from tickets`;

async function queryDocuments(db, condition, parameter) {
  const { rows } = await db.executeQuery(
    CompiledQuery.raw(`${DOCUMENT_SQL} where ${condition}`, [parameter]),
  );
  return rows.map(row => row.document);
}

/** A ticket with its customer and every record on it. The caller checks visibility. */
export async function findTicketDocument(db, ticketId) {
  const [document] = await queryDocuments(db, 'id = $1', ticketId);
  return document;
}

export function listTicketDocuments(db, ticketIds) {
  return queryDocuments(db, 'id = any($1)', ticketIds);
}
