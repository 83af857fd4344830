import { z } from 'zod';
import { SECOND_MS } from './duration.js';
import { idSchema } from './fields.js';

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

export const togglesSchema = z.partialRecord(
  z.enum(Object.keys(TYPES_BY_TOGGLE)),
  z.boolean(),
);

export const MAX_UNREAD_COUNT = 100;

/** Without `ids`, every notification is marked as read. */
export const markReadSchema = z.object({
  ids: z.array(idSchema).max(MAX_UNREAD_COUNT).optional(),
});
