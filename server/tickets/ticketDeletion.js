import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { isAnyOf } from '../database/expressions.js';
import { buildChangeEvents, insertEvents } from './ticketEvents.js';

/** Deletes or restores tickets, and returns the ids of those that changed. */
export async function setTicketsDeleted(context, ticketIds, deleted) {
  const tickets = await context.db
    .updateTable('tickets')
    .set({ deleted, updatedAt: context.now })
    .where(isAnyOf('id', ticketIds))
    .where('deleted', '!=', deleted)
    .returning(['id', 'number', 'deleted'])
    .execute();

  if (tickets.length > 0) {
    await insertEvents(
      context,
      tickets.flatMap(ticket =>
        buildChangeEvents({ ...ticket, deleted: !deleted }, ticket),
      ),
    );
    const numbers = tickets.map(ticket => `#${ticket.number}`).join(', ');
    await recordAuditEvent(
      context,
      'deletion',
      `${deleted ? 'Deleted' : 'Restored'} ${numbers}`,
    );
  }
  return { ids: tickets.map(ticket => ticket.id) };
}

/** Whether any of the tickets has hours or money, which a deletion leaves in the books. */
export async function previewDeletion(db, ticketIds) {
  const isOnTickets = isAnyOf('ticketId', ticketIds);
  const { rows } = await sql`select
    exists (select from time_entries where ${isOnTickets}) as has_time,
    exists (select from invoices where ${isOnTickets} and status <> 'draft')
      or exists (select from payments where ${isOnTickets} and status = 'succeeded') as has_money
  `.execute(db);
  return rows[0];
}
