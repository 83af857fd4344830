import { ApiError } from './ApiError';

export const getAttachmentPath = ({ ticketId, id }) =>
  `/tickets/${ticketId}/attachments/${id}`;

export const getThumbnailPath = attachment =>
  `${getAttachmentPath(attachment)}/thumbnail`;

/** Uploads the stored file `relativeName` as `attachment`, and resolves to the server's record. */
export async function putAttachment(
  { client, services },
  attachment,
  { relativeName, idempotencyKey, onProgress },
) {
  const { fileName, mimeType } = attachment;
  const path = `${getAttachmentPath(attachment)}?fileName=${encodeURIComponent(fileName)}`;
  let response;

  try {
    return await client.transferFile(path, async ({ url, headers }) => {
      response = await services.files.uploadFile({
        relativeName,
        url,
        method: 'PUT',
        headers: {
          ...headers,
          'Content-Type': mimeType,
          'Idempotency-Key': idempotencyKey,
        },
        onProgress,
      });
      return response;
    });
  } catch (error) {
    // A proxy's 413 would otherwise count as being offline, and repeat forever.
    if (response?.status === 413) {
      throw new ApiError({
        status: 413,
        code: 'too_large',
        message: `“${fileName}” is larger than the server accepts`,
      });
    }
    throw error;
  }
}
