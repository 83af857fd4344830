import { operations } from '../../API/Outbox/operations';
import { generateId } from '../../Core/generateId';
import { selectCurrentUser } from '../../Redux/selectors';
import { syncRequested } from '../../Redux/syncSlice';
import { selectTicket } from '../../Redux/ticketSelectors';
import { allocateSequence, saveItem } from './itemStorage';

// Stored with each item, so a later release can tell which format it is reading.
const ITEM_VERSION = 1;

function buildItem(state, session, { type, ticketId = null, body, meta = {} }) {
  const ticket = selectTicket(state, ticketId);

  const item = {
    version: ITEM_VERSION,
    id: generateId(),
    sequence: allocateSequence(session),
    type,
    ticketId,
    // The ticket may leave the phone while the item is still listed.
    ticketNumber: ticket?.number ?? null,
    ticketSubject: ticket?.subject ?? body.subject ?? null,
    body,
    meta,
    state: 'waiting',
    error: null,
    serverErrorCount: 0,
    createdAt: new Date().toISOString(),
  };
  if (ticket) {
    // Throws now the RuleError that the server would answer with later.
    operations[type].applyItem(ticket, item, selectCurrentUser(state));
  }
  return item;
}

/**
 * Queues `{ type, ticketId, body, meta }`, where `type` is a key of `operations`,
 * `body` is what the server gets and `meta` stays on the phone. Resolves to the
 * item once it is in storage. Rejects with a RuleError or a StorageError.
 *
 * Optional `localRecords`, values by name, are stored in the same transaction.
 */
export const queueOperation =
  operation =>
  (dispatch, getState, { session }) =>
    session.queueLock.runExclusive(async () => {
      const item = buildItem(getState(), session, operation);
      await dispatch(saveItem(session, item, operation.localRecords));
      dispatch(syncRequested());
      return item;
    });
