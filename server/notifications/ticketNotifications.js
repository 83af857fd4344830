import { sql } from 'kysely';
import { findUser } from '../users/userQueries.js';
import { IS_ADMIN, notifyMatchingUsers } from './createNotifications.js';

const ALL_USERS = sql`true`;

function buildAssigneeFilter(ticket) {
  return sql`users.id = ${ticket.assigneeId}`;
}

function notifyAboutTicket(context, userFilter, ticket, type, title) {
  return notifyMatchingUsers(context, userFilter, {
    type,
    title,
    ticketId: ticket.id,
    body: ticket.subject,
  });
}

export function notifyAssignment(context, ticket) {
  const title = `#${ticket.number} is assigned to you`;
  const userFilter = buildAssigneeFilter(ticket);
  return notifyAboutTicket(context, userFilter, ticket, 'assignment', title);
}

export function notifyBooking(context, ticket) {
  const title = ticket.scheduledStart
    ? `A visit is booked for #${ticket.number}`
    : `The visit for #${ticket.number} is cancelled`;
  const userFilter = buildAssigneeFilter(ticket);
  return notifyAboutTicket(context, userFilter, ticket, 'booking', title);
}

export function notifyUnassignedTicket(context, ticket) {
  const title = `New ticket #${ticket.number}`;
  return notifyAboutTicket(context, ALL_USERS, ticket, 'new_ticket', title);
}

/** A closed ticket can have a disabled assignee, and is then treated as unassigned. */
async function notifyAssigneeOrAdmins(context, ticket, type, title) {
  const assignee = await findUser(context.db, ticket.assigneeId);
  const userFilter = assignee?.active ? buildAssigneeFilter(ticket) : IS_ADMIN;
  await notifyAboutTicket(context, userFilter, ticket, type, title);
}

export function notifyCustomerReply(context, ticket) {
  const title = `The customer replied on #${ticket.number}`;
  return notifyAssigneeOrAdmins(context, ticket, 'reply', title);
}

export function notifyQuoteAnswer(context, ticket, quote) {
  const title = `The customer ${quote.status} the quote on #${ticket.number}`;
  return notifyAssigneeOrAdmins(context, ticket, 'quote', title);
}
