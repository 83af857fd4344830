import { selectLocalRecord } from './selectors';
import { selectTicket } from './ticketSelectors';

const EMPTY_QUOTE_DRAFT = { id: null, lines: [], expiryDate: '' };
const NO_EXTRA_IDS = [];

export function getQuoteDraftName(ticketId) {
  return `quoteDraft/${ticketId}`;
}

export function getQuoteExtrasName(quoteId) {
  return `quoteExtras/${quoteId}`;
}

/** What the user has entered for a ticket's next quote. It is empty again once the server has issued its id. */
export function selectQuoteDraft(state, ticketId) {
  const draft = selectLocalRecord(state, getQuoteDraftName(ticketId));
  const isIssued = selectTicket(state, ticketId)?.quotes.some(
    ({ id }) => id === draft?.id,
  );
  return draft && !isIssued ? draft : EMPTY_QUOTE_DRAFT;
}

/** The ids of the time entries and parts that the user will charge on top of a quote. */
export function selectQuoteExtraIds(state, quoteId) {
  return selectLocalRecord(state, getQuoteExtrasName(quoteId)) ?? NO_EXTRA_IDS;
}
