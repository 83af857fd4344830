import {
  calculateTotals,
  getLineSourceId,
  priceLine,
} from '@kelpie/rules/billing/lineItems';
import { isInvoiceableQuote } from '@kelpie/rules/billing/quote';
import { useDispatch, useSelector } from 'react-redux';
import {
  getPdfFile,
  saveDraftInvoice,
  sendDraftInvoice,
} from '../../API/BillingAPI';
import {
  removeInvoiceDraft,
  sendQueuedWork,
  updateInvoiceDraft,
} from '../../Controller/Billing/invoiceDraft';
import { openServerFile } from '../../Controller/Files/serverFiles';
import { useServerWrite } from '../../Hooks/useServerWrite';
import { useUninvoicedLines } from '../../Hooks/useUninvoicedLines';
import { selectInvoiceDraft } from '../../Redux/billingSelectors';

const NO_LINES = { timeLines: [], partLines: [] };

/**
 * A ticket's next invoice. `timeLines` and `partLines` are the work on offer,
 * which is none while an `acceptedQuote` covers it. `lines` is what was typed,
 * and `pricedLines` is what the invoice would hold.
 */
export const useInvoiceDraft = ticket => {
  const ticketId = ticket.id;
  const dispatch = useDispatch();
  const { lines, excludedIds } = useSelector(state =>
    selectInvoiceDraft(state, ticketId),
  );
  const writeDraft = useServerWrite(saveDraftInvoice, { createsRecord: true });
  const writeSend = useServerWrite(sendDraftInvoice);
  const uninvoicedLines = useUninvoicedLines(ticket);

  const acceptedQuote = ticket.quotes.find(isInvoiceableQuote);
  const { timeLines, partLines } = acceptedQuote ? NO_LINES : uninvoicedLines;
  const chosenLines = [...timeLines, ...partLines].filter(
    line => !excludedIds.includes(getLineSourceId(line)),
  );
  const pricedLines = [...chosenLines, ...lines.map(priceLine)];
  const totals = calculateTotals(pricedLines);

  const updateDraft = changes =>
    dispatch(updateInvoiceDraft(ticketId, changes));

  const uploadDraft = async () => {
    const timeEntryIds = chosenLines.flatMap(line => line.timeEntryId ?? []);
    const partIds = chosenLines.flatMap(line => line.partId ?? []);
    const { id } = await updateDraft({});
    await dispatch(sendQueuedWork(ticketId, [...timeEntryIds, ...partIds]));

    const draft = await writeDraft({
      ticketId,
      id,
      timeEntryIds,
      partIds,
      lines,
    });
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
    acceptedQuote,
    timeLines,
    partLines,
    lines,
    excludedIds,
    pricedLines,
    totals,
    updateDraft,
    previewInvoice,
    sendInvoice,
  };
};
