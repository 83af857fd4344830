import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  deleteTickets,
  previewDeletion,
  restoreTickets,
} from '../../API/TicketAPI';
import { synchronize } from '../../Controller/Sync/synchronize';
import {
  buildDeletionQuestion,
  dropTickets,
} from '../../Controller/Tickets/ticketDeletion';
import { useConfirm } from '../../Hooks/useConfirm';
import { useServerWrite } from '../../Hooks/useServerWrite';

const NO_IDS = [];

/** Bulk delete. `deletedIds` is the last deletion, which can be undone until the screen is left. */
export const useTicketDeletion = () => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const requestPreview = useServerWrite(previewDeletion);
  const requestDeletion = useServerWrite(deleteTickets);
  const requestRestore = useServerWrite(restoreTickets);
  const [deletedIds, setDeletedIds] = useState(NO_IDS);

  const dismissUndo = useCallback(() => setDeletedIds(NO_IDS), []);
  useFocusEffect(useCallback(() => dismissUndo, [dismissUndo]));

  const confirmAndDelete = async ids => {
    const preview = await requestPreview({ ids });
    const isConfirmed =
      preview && (await confirm(buildDeletionQuestion(ids.length, preview)));
    const response = isConfirmed && (await requestDeletion({ ids }));
    if (!response) {
      return false;
    }
    setDeletedIds(response.ids);
    dispatch(dropTickets(ids));
    return true;
  };

  const undoDeletion = async () => {
    if (await requestRestore({ ids: deletedIds })) {
      await dispatch(synchronize());
      dismissUndo();
    }
  };

  return { deletedIds, confirmAndDelete, undoDeletion, dismissUndo };
};
