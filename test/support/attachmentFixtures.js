import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const getAttachmentPath = ({ ticketId, id }) =>
  `/tickets/${ticketId}/attachments/${id}`;

export function getUploadPath(
  ticket,
  { id = randomUUID(), fileName = 'report.txt' } = {},
) {
  const query = new URLSearchParams({ fileName });
  return `${getAttachmentPath({ ticketId: ticket.id, id })}?${query}`;
}

/** Uploads `{ id, fileName, mimeType, content }`, all optional, and resolves to the Attachment. */
export function attachFile(user, ticket, file = {}) {
  const { content = Buffer.from('Tested OK'), mimeType = 'text/plain' } = file;
  return user.put(getUploadPath(ticket, file), content, {
    'content-type': mimeType,
  });
}

/** A sharp pipeline for an image of one colour. */
export function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
