import { applyItemValues } from '../../API/Outbox/timeOperations';
import { getTicketFields } from './timeEntries';

/**
 * The entries of `userId`, by start: those of `timesheet` as last seen, then
 * what this phone has sent since, then its unsent `items`. With no `timesheet`,
 * it starts from the `tickets` that the phone holds. Other weeks may be included.
 */
export function buildTimesheetEntries(sources) {
  const { timesheet, sentEntries, items, tickets, currentUserId, userId } =
    sources;
  const ticketsById = new Map(tickets.map(ticket => [ticket.id, ticket]));
  const entries = new Map();

  function findTicketFields({ ticketId }) {
    const ticket = ticketsById.get(ticketId);
    return ticketId && !ticket
      ? { isTicketHidden: true }
      : getTicketFields(ticket);
  }

  function mergeEntry(entry) {
    const knownFields = entries.get(entry.id) ?? findTicketFields(entry);
    entries.set(entry.id, { ...knownFields, ...entry });
  }

  if (timesheet) {
    timesheet.entries.forEach(entry => entries.set(entry.id, entry));
    sentEntries
      .filter(entry => entry.updatedAt >= timesheet.generatedAt)
      .forEach(mergeEntry);
  } else {
    sentEntries.forEach(mergeEntry);
    tickets
      .flatMap(ticket => ticket.timeEntries)
      .filter(entry => !entry.syncState)
      .forEach(mergeEntry);
  }

  for (const item of items) {
    const { type, ticketId, meta } = item;
    if (type === 'logTime') {
      mergeEntry(applyItemValues({ ticketId, userId: currentUserId }, item));
    } else if (type === 'correctTime') {
      const entry = entries.get(meta.entry.id) ?? meta.entry;
      mergeEntry(applyItemValues(entry, item));
    } else if (type === 'removeTime') {
      entries.delete(meta.entry.id);
    }
  }

  return [...entries.values()]
    .filter(entry => entry.userId === userId && !entry.isRemoved)
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
}
