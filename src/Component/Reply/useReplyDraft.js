import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  pullDraft,
  saveDraft,
  selectDraft,
  sendDraft,
} from '../../Controller/Reply/drafts';
import { useAction } from '../../Hooks/useAction';

const EMPTY_DRAFT = {
  bodyHtml: '',
  recipients: null,
  attachmentIds: [],
  awaitCustomer: false,
};

/**
 * The reply being written on a ticket, saved on every change. `editorKey`
 * changes when the body is replaced by one from the server.
 */
export const useReplyDraft = ticketId => {
  const dispatch = useDispatch();
  const runAction = useAction();
  const storedDraft = useSelector(state => selectDraft(state, ticketId));
  const [draft, setDraft] = useState({
    ...EMPTY_DRAFT,
    ...storedDraft,
    ticketId,
  });
  const [editorKey, setEditorKey] = useState(0);
  const editing = useRef({ draft, hasEdits: false, isSent: false }).current;

  useEffect(() => {
    const showServerBody = bodyHtml => {
      if (bodyHtml !== null && !editing.hasEdits) {
        editing.draft = { ...editing.draft, bodyHtml };
        setDraft(editing.draft);
        setEditorKey(key => key + 1);
      }
    };
    // Without a connection, the phone's own draft stands.
    dispatch(pullDraft(ticketId, () => editing.hasEdits)).then(
      showServerBody,
      () => {},
    );
  }, [dispatch, editing, ticketId]);

  const changeDraft = changes => {
    // The editor reports changes late, so one can arrive after the send.
    if (!editing.isSent) {
      editing.hasEdits = true;
      editing.draft = { ...editing.draft, ...changes };
      setDraft(editing.draft);
      runAction(saveDraft(editing.draft));
    }
  };

  const submitDraft = send =>
    dispatch(
      sendDraft(ticketId, async () => {
        // A screen that is sliding away after a send can still be tapped.
        if (editing.isSent) {
          return null;
        }
        const message = await send();
        editing.isSent = Boolean(message);
        return message;
      }),
    );

  return { draft, storedDraft, editorKey, changeDraft, submitDraft };
};
