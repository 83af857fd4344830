import { generateId } from '../../Core/generateId';
import {
  getQuoteDraftName,
  getQuoteExtrasName,
  selectQuoteDraft,
} from '../../Redux/quoteSelectors';
import { saveLocalRecord } from '../localRecords';

/** The draft's id becomes the quote's and survives a restart, so sending it twice can't issue two. */
export const updateQuoteDraft = (ticketId, changes) => (dispatch, getState) => {
  const draft = selectQuoteDraft(getState(), ticketId);
  return dispatch(
    saveLocalRecord(getQuoteDraftName(ticketId), {
      ...draft,
      ...changes,
      id: draft.id ?? generateId(),
    }),
  );
};

/** Fills an empty draft with a quote's lines. */
export const copyQuoteToDraft =
  ({ ticketId, lines }) =>
  async (dispatch, getState) => {
    if (selectQuoteDraft(getState(), ticketId).lines.length === 0) {
      await dispatch(updateQuoteDraft(ticketId, { lines }));
    }
  };

export function removeQuoteDraft(ticketId) {
  return saveLocalRecord(getQuoteDraftName(ticketId), null);
}

export function saveQuoteExtraIds(quoteId, extraIds) {
  return saveLocalRecord(
    getQuoteExtrasName(quoteId),
    extraIds.length > 0 ? extraIds : null,
  );
}
