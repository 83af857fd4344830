import { canSeeTicket } from '@kelpie/rules/permissions';

const MAX_TICKET_ID_COUNT = 20;

/** Asks for a sync without naming tickets. */
export const GENERAL_NUDGE = { type: 'nudge' };

/**
 * The nudge for `user`, or null if they could see none of the tickets before or
 * after `changes`, which are `[{ id, before, after }]`.
 */
function buildNudge(user, changes) {
  const ticketIds = new Set();
  for (const { id, before, after } of changes) {
    if (canSeeTicket(user, before) || canSeeTicket(user, after)) {
      ticketIds.add(id);
    }
    if (ticketIds.size > MAX_TICKET_ID_COUNT) {
      return GENERAL_NUDGE;
    }
  }
  return ticketIds.size > 0
    ? { type: 'nudge', ticketIds: [...ticketIds] }
    : null;
}

export function sendTicketNudges(registry, changes) {
  for (const connections of registry.listGroups()) {
    const nudge = buildNudge(connections.at(-1).user, changes);
    if (nudge) {
      connections.forEach(connection => connection.send(nudge));
    }
  }
}
