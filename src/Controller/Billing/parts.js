import { generateId } from '../../Core/generateId';
import { queueOperation } from '../Outbox/queueOperation';

/** `values` is `{ description, qty, unitCents }`. */
export function queuePart(ticketId, values) {
  return queueOperation({
    type: 'addPart',
    ticketId,
    body: { id: generateId(), ...values, fittedAt: new Date().toISOString() },
  });
}

export function queuePartRemoval(part) {
  return queueOperation({
    type: 'removePart',
    ticketId: part.ticketId,
    body: {},
    meta: { part },
  });
}
