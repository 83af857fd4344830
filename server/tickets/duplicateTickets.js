import { assertCanCloseAsDuplicate } from '@kelpie/rules/tickets/ticketDuplicate';
import { getVisibleAccount } from '../billing/account/accountAccess.js';
import { getVisibleTicket } from './ticketAccess.js';
import { findTicket, moveDuplicates } from './ticketQueries.js';
import { updateTicket } from './updateTicket.js';

// Locking in id order lets two opposite requests queue instead of deadlocking.
async function lockVisibleTickets(context, ticketIds) {
  const ticketsById = new Map();
  for (const ticketId of ticketIds.toSorted()) {
    ticketsById.set(ticketId, await getVisibleTicket(context, ticketId));
  }
  return ticketIds.map(ticketId => ticketsById.get(ticketId));
}

/** The ticket's own duplicates move to the original too, so links never form a chain. */
export async function closeAsDuplicate(context, ticketId, originalId) {
  const { db } = context;
  const [ticket, original] = await lockVisibleTickets(context, [
    ticketId,
    originalId,
  ]);
  assertCanCloseAsDuplicate(
    await getVisibleAccount(context, ticket.id),
    original,
  );

  await moveDuplicates(db, ticket.id, original.id);
  return updateTicket(context, ticket, {
    status: 'closed',
    duplicateOfId: original.id,
  });
}

/** Like findTicket, but gives a duplicate's original unless that is deleted. */
export async function findSurvivingTicket(db, ticketId) {
  const ticket = await findTicket(db, ticketId);
  const original =
    ticket?.duplicateOfId && (await findTicket(db, ticket.duplicateOfId));
  return original && !original.deleted ? original : ticket;
}
