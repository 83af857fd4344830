import { listActiveUserIds } from '../users/userQueries.js';
import { createNotifications } from './createNotifications.js';

function notifyAboutTicket(context, userIds, ticket, type, title) {
  return createNotifications(context, userIds, {
    type,
    title,
    ticketId: ticket.id,
    body: ticket.subject,
  });
}

export function notifyAssignment(context, ticket) {
  const title = `#${ticket.number} is assigned to you`;
  const userIds = [ticket.assigneeId];
  return notifyAboutTicket(context, userIds, ticket, 'assignment', title);
}

export function notifyBooking(context, ticket) {
  const title = ticket.scheduledStart
    ? `A visit is booked for #${ticket.number}`
    : `The visit for #${ticket.number} is cancelled`;
  const userIds = [ticket.assigneeId];
  return notifyAboutTicket(context, userIds, ticket, 'booking', title);
}

export async function notifyUnassignedTicket(context, ticket) {
  const title = `New ticket #${ticket.number}`;
  const userIds = await listActiveUserIds(context.db);
  await notifyAboutTicket(context, userIds, ticket, 'new_ticket', title);
}

export async function notifyCustomerReply(context, ticket) {
  const title = `The customer replied on #${ticket.number}`;
  const userIds = ticket.assigneeId
    ? [ticket.assigneeId]
    : await listActiveUserIds(context.db, { role: 'admin' });
  await notifyAboutTicket(context, userIds, ticket, 'reply', title);
}
