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
