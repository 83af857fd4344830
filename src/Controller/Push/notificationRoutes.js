import { idSchema } from '@kelpie/rules/fields';
import { TICKET_LINK_PREFIX } from '@kelpie/rules/notifications/notifications';

// The screens of the notification types that have no ticket.
const ROUTE_NAMES_BY_TYPE = { mailbox: 'Mailbox', account_locked: 'AuditLog' };

function getTicketRoute(ticketId) {
  return { name: 'TicketDetail', params: { ticketId } };
}

/** The `{ name, params }` that a notification opens, or null if it has no screen. */
export function getNotificationRoute({ type, ticketId }) {
  if (ticketId) {
    return getTicketRoute(ticketId);
  }
  const name = ROUTE_NAMES_BY_TYPE[type];
  return name ? { name } : null;
}

/** The `{ name, params }` that a deep link opens, or null if `url` names no ticket. */
export function getLinkRoute(url) {
  const [, path] = url.split(TICKET_LINK_PREFIX);
  const ticketId = idSchema.safeParse(path).data;
  return ticketId ? getTicketRoute(ticketId) : null;
}
