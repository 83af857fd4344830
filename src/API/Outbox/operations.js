import { addAttachment } from './addAttachment';
import { addNote } from './addNote';
import { createTicket } from './createTicket';
import { editTicket } from './editTicket';
import { addPart, removePart } from './partOperations';
import { recordPayment } from './recordPayment';
import { correctTime, logTime, removeTime } from './timeOperations';

/**
 * Everything that can be done offline. An outbox item stores a key of this
 * table as its `type`, so a released key is never renamed.
 *
 * - `send(item, session, dispatch)` resolves to the server's response.
 * - `applyItem(ticket, item, user)` lays the unsent item over a ticket. It
 *   changes nothing if the ticket already has it, and may throw a RuleError.
 * - `applyResponse(ticket, response, item)` merges the server's response.
 * - `describeItem(item, timeZone)` gives the sync screen `{ icon, title, detail }`.
 *
 * Optional:
 * - `isUpload`: sent in the upload lane.
 * - `createsTicket`: applied without a ticket, and sent before that ticket's other items.
 * - `rebaseBody(body, ticket)`: the body to send when the user retries.
 * - `responseCache`: `{ key, applyResponse(data, response) }` also merges the
 *   response into the last-seen data under `key`, for a screen that reads no ticket.
 * - `releaseItem(item, session)`: cleans up after removal.
 */
export const operations = {
  addAttachment,
  addNote,
  createTicket,
  editTicket,
  recordPayment,
  logTime,
  correctTime,
  removeTime,
  addPart,
  removePart,
};
