import { z } from 'zod';
import { createTextSchema, idSchema } from '../fields.js';
import { RuleError } from '../RuleError.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_ATTACHMENT_BYTES = 25 * MEGABYTE;

// The raster formats that both phones and the server decode. SVG can hold scripts.
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export const attachmentParamsSchema = z.object({
  id: idSchema,
  attachmentId: idSchema,
});

export const uploadQuerySchema = z.object({
  fileName: createTextSchema(1000, 'Give the file a name'),
});

export function isImage({ mimeType }) {
  return IMAGE_TYPES.includes(mimeType);
}

/** "212 kB", "3.4 MB" */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  return kilobytes < 1000
    ? `${kilobytes} kB`
    : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}

export function assertAttachmentSize({ fileName, sizeBytes }) {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new RuleError(
      'too_large',
      `“${fileName}” is too large. Each file can be up to ${formatFileSize(MAX_ATTACHMENT_BYTES)}`,
      413,
    );
  }
  if (sizeBytes === 0) {
    throw new RuleError('empty_file', `“${fileName}” is empty`);
  }
}
