import { settleAccount } from '@kelpie/rules/billing/account';
import { createSelector } from '@reduxjs/toolkit';
import { selectLocalRecord } from './selectors';
import { selectTicket } from './ticketSelectors';

// Excluded ids are stored, so that a record added later starts included.
const EMPTY_INVOICE_DRAFT = { id: null, lines: [], excludedIds: [] };

/** A ticket with the fields of `settleAccount`, or undefined if the phone doesn't hold it. */
export const selectAccount = createSelector(
  [selectTicket],
  ticket => ticket && { ...ticket, ...settleAccount(ticket) },
);

export function getInvoiceDraftName(ticketId) {
  return `invoiceDraft/${ticketId}`;
}

/** What the user has entered for a ticket's next invoice. It is empty again once the server has issued its id. */
export function selectInvoiceDraft(state, ticketId) {
  const draft = selectLocalRecord(state, getInvoiceDraftName(ticketId));
  const isIssued = selectTicket(state, ticketId)?.invoices.some(
    ({ id, status }) => id === draft?.id && status !== 'draft',
  );
  return draft && !isIssued ? draft : EMPTY_INVOICE_DRAFT;
}
