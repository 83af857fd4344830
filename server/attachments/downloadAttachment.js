import { isImage } from '@kelpie/rules/tickets/attachments';
import { create as createDisposition } from 'content-disposition';
import { errors } from '../errors.js';
import { BINARY_TYPE } from '../files/fileMetadata.js';
import { getVisibleTicket } from '../tickets/ticketAccess.js';
import { listAttachments } from './attachmentQueries.js';
import { ensureThumbnail } from './thumbnails.js';

const SAFE_DOCUMENT_TYPES = ['application/pdf', 'text/csv', 'text/plain'];

async function getVisibleAttachment(context) {
  const { db, params } = context;
  const ticket = await getVisibleTicket(context, params.id);
  const [attachment] = await listAttachments(db, ticket.id, [
    params.attachmentId,
  ]);
  if (!attachment) {
    throw errors.notFound('file');
  }
  return attachment;
}

// The type, the disposition and the policy each stop a browser from running a page or an SVG.
async function sendStoredFile({ fileStore, request, reply }, file) {
  const { storageKey, fileName, mimeType } = file;
  const content = await fileStore.openFile(storageKey);
  if (!content) {
    request.log.error({ storageKey }, 'File is missing from FILES_DIR');
    throw errors.notFound('file');
  }

  const isSafeType = isImage(file) || SAFE_DOCUMENT_TYPES.includes(mimeType);
  return reply
    .headers({
      'content-type': isSafeType ? mimeType : BINARY_TYPE,
      'content-length': content.sizeBytes,
      'content-disposition': createDisposition(fileName),
      'content-security-policy':
        "default-src 'none'; base-uri 'none'; frame-ancestors 'none'; sandbox",
    })
    .send(content.stream);
}

export async function downloadAttachment(context) {
  return sendStoredFile(context, await getVisibleAttachment(context));
}

export async function downloadThumbnail(context) {
  const attachment = await getVisibleAttachment(context);
  return sendStoredFile(context, {
    storageKey: await ensureThumbnail(context, attachment),
    fileName: 'thumbnail.jpg',
    mimeType: 'image/jpeg',
  });
}
