import { RuleError } from '@kelpie/rules/RuleError';
import {
  assertAttachmentSize,
  uploadQuerySchema,
} from '@kelpie/rules/tickets/attachments';
import { getUploadFileName } from '../../Core/fileNames';
import { generateId } from '../../Core/generateId';
import { StorageError } from '../../Core/recordStorage';
import { selectOutboxItems } from '../../Redux/outboxSelectors';
import { queueOperation } from '../Outbox/queueOperation';
import { trimFileCache } from './fileCache';

const storeUpload = (session, ticketId, pickedFile) => async dispatch => {
  const { files } = session.services;
  const { path, fileName, mimeType, sizeBytes } = pickedFile;
  const body = { id: generateId(), fileName, mimeType, sizeBytes };
  const relativeName = getUploadFileName(session, body.id);

  try {
    await files.importFile(path, relativeName);
  } catch (error) {
    throw new StorageError(error);
  }
  try {
    await dispatch(queueOperation({ type: 'addAttachment', ticketId, body }));
  } catch (error) {
    await files.removeFile(relativeName);
    throw error;
  }
};

/** Copies a PickedFile into the user's upload directory and queues it. Rejects as `queueOperation` does. */
export const queueAttachment =
  (ticketId, pickedFile) =>
  async (dispatch, _getState, { session }) => {
    assertAttachmentSize(pickedFile);
    if (!uploadQuerySchema.safeParse(pickedFile).success) {
      throw new RuleError(
        'invalid_file_name',
        'A file’s name can’t be used. Rename it and attach it again',
      );
    }
    await trimFileCache(session);
    await session.fileLock.runExclusive(() =>
      dispatch(storeUpload(session, ticketId, pickedFile)),
    );
  };

const removeOrphanedUploads = session => (_dispatch, getState) =>
  session.fileLock.runExclusive(async () => {
    const { files } = session.services;
    const entries = await files.listFiles(session.prefixes.uploadDirectory);
    // After a sign-out the state no longer holds this user's items.
    if (!session.isOpen) {
      return;
    }
    const queuedNames = selectOutboxItems(getState()).map(item =>
      getUploadFileName(session, item.body?.id),
    );
    for (const { relativeName } of entries) {
      if (!queuedNames.includes(relativeName)) {
        await files.removeFile(relativeName);
      }
    }
  });

/** A session task that removes the files that a kill left with no outbox item. */
export const startUploadCleanup =
  () =>
  (dispatch, _getState, { session }) => {
    dispatch(removeOrphanedUploads(session)).catch(error =>
      console.error('Failed to remove orphaned uploads', error),
    );
    return () => {};
  };
