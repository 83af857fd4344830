import { getChangedFields } from '@kelpie/rules/getChangedFields';
import {
  notifyAssignment,
  notifyBooking,
} from '../notifications/ticketNotifications.js';
import { buildChangeEvents, insertEvents } from './ticketEvents.js';
import { updateTicketRow } from './ticketQueries.js';

function buildEditEvents(
  ticket,
  updatedTicket,
  chosenStatus = updatedTicket.status,
) {
  const chosenTicket = { ...updatedTicket, status: chosenStatus };
  return [
    ...buildChangeEvents(ticket, chosenTicket),
    ...buildChangeEvents(chosenTicket, updatedTicket).map(event => ({
      ...event,
      actorId: null,
    })),
  ];
}

/**
 * Saves `changes` to a locked ticket, with their timeline events and
 * notifications. Without `context.user`, the events are recorded as automatic.
 * So is the move from `chosenStatus`, if given, to `changes.status`.
 */
export async function updateTicket(context, ticket, changes, chosenStatus) {
  const changedFields = getChangedFields(ticket, changes);
  if (Object.keys(changedFields).length === 0) {
    return ticket;
  }

  const isReopened =
    ticket.duplicateOfId && { ...ticket, ...changes }.status !== 'closed';
  const updatedTicket = await updateTicketRow(context.db, ticket.id, {
    ...changedFields,
    ...(isReopened && { duplicateOfId: null }),
    updatedAt: context.now,
    lastActivityAt: context.now,
  });
  const events = buildEditEvents(ticket, updatedTicket, chosenStatus);
  await insertEvents(context, events);

  const hasChanged = field => events.some(event => event.field === field);
  if (updatedTicket.assigneeId && hasChanged('assigneeId')) {
    await notifyAssignment(context, updatedTicket);
  } else if (updatedTicket.assigneeId && hasChanged('booking')) {
    await notifyBooking(context, updatedTicket);
  }
  return updatedTicket;
}
