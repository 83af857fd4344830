import { isInvoiceableTime } from '@kelpie/rules/invoice';
import {
  buildTimeLine,
  calculateTotals,
  priceLine,
} from '@kelpie/rules/lineItems';
import { useDispatch, useSelector } from 'react-redux';
import {
  getPdfFile,
  saveDraftInvoice,
  sendDraftInvoice,
} from '../API/BillingAPI';
import {
  removeInvoiceDraft,
  sendQueuedWork,
  updateInvoiceDraft,
} from '../Controller/Billing/invoiceDraft';
import { openServerFile } from '../Controller/Files/serverFiles';
import { useServerWrite } from './useServerWrite';
import { selectInvoiceDraft } from '../Redux/billingSelectors';
import { selectBusiness } from '../Redux/selectors';

function listTimeLines(ticket, business) {
  return ticket.timeEntries
    .filter(entry => isInvoiceableTime(entry) && entry.syncState !== 'failed')
    .map(entry => buildTimeLine(entry, business));
}

/**
 * A ticket's next invoice. `timeLines` is all the time on offer, `lines` is what
 * was typed, and `pricedLines` is what the invoice would hold.
 */
export const useInvoiceDraft = ticket => {
  const ticketId = ticket.id;
  const dispatch = useDispatch();
  const business = useSelector(selectBusiness);
  const { lines, excludedIds } = useSelector(state =>
    selectInvoiceDraft(state, ticketId),
  );
  const writeDraft = useServerWrite(saveDraftInvoice, { createsRecord: true });
  const writeSend = useServerWrite(sendDraftInvoice);

  const timeLines = business ? listTimeLines(ticket, business) : [];
  const chosenTimeLines = timeLines.filter(
    line => !excludedIds.includes(line.timeEntryId),
  );
  const pricedLines = [...chosenTimeLines, ...lines.map(priceLine)];
  const totals = calculateTotals(pricedLines);

  const updateDraft = changes =>
    dispatch(updateInvoiceDraft(ticketId, changes));

  const setIncluded = (recordId, isIncluded) =>
    updateDraft({
      excludedIds: isIncluded
        ? excludedIds.filter(id => id !== recordId)
        : [...excludedIds, recordId],
    });

  const uploadDraft = async () => {
    const timeEntryIds = chosenTimeLines.map(line => line.timeEntryId);
    const { id } = await updateDraft({});
    await dispatch(sendQueuedWork(ticketId, timeEntryIds));

    const draft = await writeDraft({ ticketId, id, timeEntryIds, lines });
    if (draft && draft.totalCents !== totals.totalCents) {
      throw new Error(
        'The hourly rate or the time has changed. Check the new total',
      );
    }
    return draft;
  };

  const previewInvoice = async () => {
    const draft = await uploadDraft();
    if (draft) {
      await dispatch(openServerFile(getPdfFile('invoices', draft)));
    }
  };

  const sendInvoice = async () => {
    const draft = await uploadDraft();
    const invoice =
      draft && (await writeSend({ ticketId, invoiceId: draft.id }));
    if (invoice) {
      await dispatch(removeInvoiceDraft(ticketId));
    }
    return invoice;
  };

  return {
    timeLines,
    lines,
    excludedIds,
    pricedLines,
    totals,
    updateDraft,
    setIncluded,
    previewInvoice,
    sendInvoice,
  };
};
