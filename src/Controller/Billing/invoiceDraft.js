import { generateId } from '../../Core/generateId';
import {
  getInvoiceDraftName,
  selectInvoiceDraft,
} from '../../Redux/billingSelectors';
import { selectWaitingItems } from '../../Redux/outboxSelectors';
import { selectTicket } from '../../Redux/ticketSelectors';
import { synchronize } from '../Sync/synchronize';
import { saveLocalRecord } from '../localRecords';

/**
 * Stores `changes` and resolves to the draft. Its id becomes the invoice's and
 * survives a restart, so sending it twice can't issue two invoices.
 */
export const updateInvoiceDraft =
  (ticketId, changes) => async (dispatch, getState) => {
    const currentDraft = selectInvoiceDraft(getState(), ticketId);
    const draft = {
      ...currentDraft,
      ...changes,
      id: currentDraft.id ?? generateId(),
    };
    await dispatch(saveLocalRecord(getInvoiceDraftName(ticketId), draft));
    return draft;
  };

/** Fills an empty draft with a void invoice's typed lines. Its time is on offer again by itself. */
export const copyInvoiceToDraft =
  ({ ticketId, lines }) =>
  async (dispatch, getState) => {
    if (selectInvoiceDraft(getState(), ticketId).lines.length === 0) {
      const typedLines = lines.filter(line => !line.timeEntryId);
      await dispatch(updateInvoiceDraft(ticketId, { lines: typedLines }));
    }
  };

export function removeInvoiceDraft(ticketId) {
  return saveLocalRecord(getInvoiceDraftName(ticketId), null);
}

/** Sends a ticket's queued work, which the server needs before it can invoice `timeEntryIds`. */
export const sendQueuedWork =
  (ticketId, timeEntryIds) => async (dispatch, getState) => {
    if (
      selectWaitingItems(getState()).some(item => item.ticketId === ticketId)
    ) {
      await dispatch(synchronize());
    }
    const hasUnsentTime = selectTicket(getState(), ticketId)?.timeEntries.some(
      entry => entry.syncState && timeEntryIds.includes(entry.id),
    );
    if (hasUnsentTime) {
      throw new Error('Some of this time hasn’t synced yet. Try again shortly');
    }
  };
