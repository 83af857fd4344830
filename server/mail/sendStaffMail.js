import { randomUUID } from 'node:crypto';
import { getBusiness } from '../business/businessQueries.js';
import { renderMail, renderMailContent } from './mailLayout.js';
import { buildMessageId } from './messageIds.js';

/**
 * Sends one mail to the user's address `to`, and rejects if SMTP refuses it.
 * `content` is as for renderMailContent, and `attachments` is
 * `[{ fileName, mimeType, content }]`. A job passes the same `id` on every
 * attempt, so that a repeated delivery has the same Message-ID.
 */
export async function sendStaffMail(
  { db, mailer, settings: { mailFrom } },
  { id = randomUUID(), to, subject, content, attachments = [] },
) {
  const business = await getBusiness(db);
  const name = business.name || mailFrom.name || 'Kelpie';
  const messageId = buildMessageId(mailFrom, 'staff', id);

  await mailer.sendMail({
    from: { name, address: mailFrom.address },
    to: { address: to },
    subject,
    messageId,
    // An answer still names this ID when the SMTP server replaces Message-ID.
    references: messageId,
    headers: { 'Auto-Submitted': 'auto-generated' },
    ...renderMail({ ...business, name }, renderMailContent(content)),
    attachments: attachments.map(attachment => ({
      filename: attachment.fileName,
      contentType: attachment.mimeType,
      content: attachment.content,
    })),
  });
}
