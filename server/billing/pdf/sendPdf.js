import { create as createContentDisposition } from 'content-disposition';

/** Answers with a file from `renderDocumentPdf`. */
export function sendPdf(reply, { fileName, mimeType, content }) {
  return reply
    .type(mimeType)
    .header('content-disposition', createContentDisposition(fileName))
    .send(content);
}
