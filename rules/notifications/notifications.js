import { SECOND_MS } from '../dates/duration.js';

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;

/** A link that opens a ticket in the app is this prefix and the ticket's id. */
export const TICKET_LINK_PREFIX = 'kelpie://tickets/';

/** The notification type that each of a user's toggles controls. Other types are always sent. */
export const TYPES_BY_TOGGLE = {
  assignment: 'assignment',
  booking: 'booking',
  reply: 'reply',
  newTicket: 'new_ticket',
};

export const MAX_UNREAD_COUNT = 100;
