export const MAX_INBOUND_MAIL_MEGABYTES = 50;
export const MAX_INBOUND_MAIL_BYTES = MAX_INBOUND_MAIL_MEGABYTES * 1024 * 1024;

// Encoding adds over a third, and common mail servers refuse more than 25 MB.
const MAX_ATTACHED_MEGABYTES = 18;

export const TOO_BIG_TO_EMAIL_MESSAGE = `These files are too big for one email. Keep them under ${MAX_ATTACHED_MEGABYTES} MB in total`;

export function isTooBigToEmail(attachments) {
  const totalBytes = attachments.reduce(
    (sum, attachment) => sum + attachment.sizeBytes,
    0,
  );
  return totalBytes > MAX_ATTACHED_MEGABYTES * 1024 * 1024;
}
