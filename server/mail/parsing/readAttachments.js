import { cleanFileMetadata } from '../../files/fileMetadata.js';

/** Converts mailparser's attachments to `{ fileName, mimeType, content }`. */
export function readAttachments(parts) {
  return parts.map((part, index) => ({
    ...cleanFileMetadata(
      { fileName: part.filename, mimeType: part.contentType },
      `attachment-${index + 1}`,
    ),
    content: part.content,
  }));
}
