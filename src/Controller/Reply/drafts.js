import { hasVisibleText } from '@kelpie/rules/mail/richText';
import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { isRefusal } from '../../API/ApiError';
import { fetchDraft, putDraft } from '../../API/MessageAPI';
import { localRecordSlice } from '../../Redux/recordSlices';
import { selectIsOnline, selectLocalRecord } from '../../Redux/selectors';
import { syncFinished } from '../../Redux/syncSlice';
import { saveLocalRecord } from '../localRecords';

// A draft is `{ ticketId, bodyHtml, recipients, attachmentIds, awaitCustomer }`,
// of which the server keeps the body. Its receipt, `{ bodyHtml, updatedAt }`,
// is the body that the server last acknowledged. They are separate records, so
// a late receipt never overwrites newer typing.
const DRAFT_PREFIX = 'replyDraft:';
const RECEIPT_PREFIX = 'replyDraftReceipt:';

const UPLOAD_DELAY_MS = 1000;

// An upload that overlapped a send would restore the draft of a sent reply.
const uploadLock = new Mutex();

export const selectDraft = (state, ticketId) =>
  selectLocalRecord(state, DRAFT_PREFIX + ticketId);

const selectReceipt = (state, ticketId) =>
  selectLocalRecord(state, RECEIPT_PREFIX + ticketId);

const selectNeedsUpload = (state, ticketId) =>
  (selectDraft(state, ticketId)?.bodyHtml ?? '') !==
  (selectReceipt(state, ticketId)?.bodyHtml ?? '');

export const saveDraft = draft =>
  saveLocalRecord(DRAFT_PREFIX + draft.ticketId, draft);

const saveReceipt = (ticketId, receipt) =>
  saveLocalRecord(RECEIPT_PREFIX + ticketId, receipt);

const uploadDraft =
  ticketId =>
  async (dispatch, getState, { session }) => {
    const { bodyHtml } = selectDraft(getState(), ticketId);
    try {
      const { updatedAt } = await putDraft(session.client, ticketId, bodyHtml);
      await dispatch(saveReceipt(ticketId, { bodyHtml, updatedAt }));
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      // A refused body is not offered again, and stays on this phone alone.
      await dispatch(saveReceipt(ticketId, { bodyHtml, isRefused: true }));
    }
  };

const uploadChangedDrafts =
  () =>
  async (dispatch, getState, { session }) => {
    const ticketIds = Object.keys(getState().localRecord)
      .filter(name => name.startsWith(DRAFT_PREFIX))
      .map(name => name.slice(DRAFT_PREFIX.length));

    for (const ticketId of ticketIds) {
      if (session.isOpen && selectNeedsUpload(getState(), ticketId)) {
        await dispatch(uploadDraft(ticketId));
      }
    }
  };

/** Copies drafts to the server when typing pauses and after each sync. Returns a function that stops it. */
export function startDraftUploads() {
  return addListener({
    matcher: isAnyOf(localRecordSlice.actions.recordsChanged, syncFinished),
    async effect(
      _action,
      { cancelActiveListeners, delay, dispatch, getState },
    ) {
      cancelActiveListeners();
      await delay(UPLOAD_DELAY_MS);
      if (selectIsOnline(getState())) {
        // The next sync retries a failure.
        await uploadLock
          .runExclusive(() => dispatch(uploadChangedDrafts()))
          .catch(() => {});
      }
    },
  });
}

/**
 * Adopts the server's draft if another of the user's phones changed it and this
 * one has no text that the server lacks. Resolves to the new body, or to null.
 */
export const pullDraft =
  (ticketId, hasEdits) =>
  async (dispatch, getState, { session }) => {
    const { bodyHtml, updatedAt } = await fetchDraft(session.client, ticketId);
    const state = getState();
    const draft = selectDraft(state, ticketId);
    const receipt = selectReceipt(state, ticketId);

    const hasLocalText =
      hasEdits() || receipt?.isRefused || selectNeedsUpload(state, ticketId);
    const isNewer = receipt
      ? updatedAt > receipt.updatedAt
      : hasVisibleText(bodyHtml);
    if (!session.isOpen || hasLocalText || !isNewer) {
      return null;
    }
    await dispatch(saveDraft({ ...draft, ticketId, bodyHtml }));
    await dispatch(saveReceipt(ticketId, { bodyHtml, updatedAt }));
    return bodyHtml;
  };

/** Runs `send`, and removes the draft when it resolves to a message. */
export const sendDraft = (ticketId, send) => dispatch =>
  uploadLock.runExclusive(async () => {
    const message = await send();
    if (message) {
      await dispatch(saveLocalRecord(DRAFT_PREFIX + ticketId, null));
      await dispatch(saveReceipt(ticketId, null));
    }
    return message;
  });
