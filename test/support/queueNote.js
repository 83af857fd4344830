import { queueOperation } from '../../src/Controller/Outbox/queueOperation';
import { generateId } from '../../src/Core/generateId';

/** The thunk that the note screen dispatches. */
export function queueNote(ticket, body) {
  return queueOperation({
    type: 'addNote',
    ticketId: ticket.id,
    body: { id: generateId(), body },
  });
}
