import { formatFileSize, isImage } from '@kelpie/rules/tickets/attachments';
import { getCachedFileName, getUploadFileName } from '../../Core/fileNames';
import { uploadEnded, uploadProgressed } from '../../Redux/uploadSlice';
import { ApiError } from '../ApiError';
import { putAttachment } from '../AttachmentAPI';
import { createRecordOperation } from './recordOperation';

async function uploadWithProgress(item, session, dispatch, relativeName) {
  const attachmentId = item.body.id;
  let isRunning = true;
  // Android cannot abort an upload, so one that timed out can still report progress.
  const onProgress = fraction =>
    isRunning &&
    dispatch(
      uploadProgressed({ attachmentId, percent: Math.floor(fraction * 100) }),
    );

  try {
    return await putAttachment(
      session,
      { ...item.body, ticketId: item.ticketId },
      { relativeName, idempotencyKey: item.id, onProgress },
    );
  } finally {
    isRunning = false;
    dispatch(uploadEnded(attachmentId));
  }
}

/** The body is `{ id, fileName, mimeType, sizeBytes }`, and the file is in the user's upload directory. */
export const addAttachment = {
  ...createRecordOperation({
    section: 'attachments',
    getLocalFields: (item, user) => ({
      uploadedBy: user.id,
      uploadState: item.state === 'failed' ? 'failed' : 'pending',
      failureReason: item.error?.message,
    }),
  }),

  isUpload: true,

  async send(item, session, dispatch) {
    const { files } = session.services;
    const { id, fileName } = item.body;
    const relativeName = getUploadFileName(session, id);
    if (!(await files.hasFile(relativeName))) {
      throw new ApiError({
        status: 410,
        code: 'file_missing',
        message: `“${fileName}” is no longer on this phone. Attach it again`,
      });
    }

    const attachment = await uploadWithProgress(
      item,
      session,
      dispatch,
      relativeName,
    );
    // The copy only avoids a download, so a full disk must not fail the upload.
    await files
      .importFile(
        await files.getUri(relativeName),
        getCachedFileName(session, id),
      )
      .catch(() => {});
    return attachment;
  },

  releaseItem: (item, session) =>
    session.services.files.removeFile(getUploadFileName(session, item.body.id)),

  describeItem: ({ body }) => ({
    icon: 'paperclip',
    title: isImage(body) ? 'Photo' : 'File',
    detail: `${body.fileName} · ${formatFileSize(body.sizeBytes)}`,
  }),
};
