/** How long queued work is still accepted after its author lost access to the ticket. */
export const QUEUED_WORK_GRACE_DAYS = 30;

export function isAdmin(user) {
  return user.role === 'admin';
}

function isOwnOrUnassigned(user, ticket) {
  return ticket.assigneeId === null || ticket.assigneeId === user.id;
}

export function canSeeTicket(user, ticket) {
  return !ticket.deleted && (isAdmin(user) || isOwnOrUnassigned(user, ticket));
}

/** The working set is the tickets that a phone keeps whole for offline use. */
export function isInWorkingSet(user, ticket) {
  return (
    !ticket.deleted &&
    ticket.status !== 'closed' &&
    isOwnOrUnassigned(user, ticket)
  );
}

/** A technician can take an unassigned ticket or reassign their own. */
export function canAssignTicket(user, ticket, assigneeId) {
  return (
    isAdmin(user) ||
    assigneeId === ticket.assigneeId ||
    ticket.assigneeId === user.id ||
    (ticket.assigneeId === null && assigneeId === user.id)
  );
}

/** A contractor sees only the customers of tickets that they can see. */
export function canSeeAllCustomers(user) {
  return isAdmin(user) || !user.isContractor;
}
