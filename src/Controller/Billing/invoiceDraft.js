import { getLineSourceId } from '@kelpie/rules/billing/lineItems';
import { generateId } from '../../Core/generateId';
import {
  getInvoiceDraftName,
  selectInvoiceDraft,
} from '../../Redux/billingSelectors';
import { selectWaitingItems } from '../../Redux/outboxSelectors';
import { selectTicket } from '../../Redux/ticketSelectors';
import { saveLocalRecord } from '../localRecords';
import { synchronize } from '../Sync/synchronize';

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

/** Fills an empty draft with a void invoice's typed lines. Its time, parts and quote are already on offer again. */
export const copyInvoiceToDraft =
  ({ ticketId, lines }) =>
  async (dispatch, getState) => {
    if (selectInvoiceDraft(getState(), ticketId).lines.length === 0) {
      const typedLines = lines.filter(line => !getLineSourceId(line));
      await dispatch(updateInvoiceDraft(ticketId, { lines: typedLines }));
    }
  };

export function removeInvoiceDraft(ticketId) {
  return saveLocalRecord(getInvoiceDraftName(ticketId), null);
}

/** Sends a ticket's queued work, which the server needs before it can invoice the time and parts in `recordIds`. */
export const sendQueuedWork =
  (ticketId, recordIds) => async (dispatch, getState) => {
    if (
      selectWaitingItems(getState()).some(item => item.ticketId === ticketId)
    ) {
      await dispatch(synchronize());
    }
    const ticket = selectTicket(getState(), ticketId);
    const records = ticket ? [...ticket.timeEntries, ...ticket.parts] : [];
    if (
      records.some(({ id, syncState }) => syncState && recordIds.includes(id))
    ) {
      throw new Error('Some of this work hasn’t synced yet. Try again shortly');
    }
  };
