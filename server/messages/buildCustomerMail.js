import { listAttachments } from '../attachments/attachmentQueries.js';
import { getBusiness } from '../business/businessQueries.js';
import { renderMail } from '../mail/mailLayout.js';
import { listMessageFiles } from './messageQueries.js';

const toMailboxes = addresses => addresses.map(address => ({ address }));

function appendSignature({ bodyHtml, signatureHtml }) {
  return signatureHtml
    ? `<div>${bodyHtml}</div><br><div>${signatureHtml}</div>`
    : bodyHtml;
}

async function loadAttachments({ db, fileStore }, message) {
  const { id, ticketId, attachmentIds } = message;
  const generatedFiles = await listMessageFiles(db, id);
  const ticketFiles = await listAttachments(db, ticketId, attachmentIds);

  return Promise.all(
    [...generatedFiles, ...ticketFiles].map(async file => ({
      filename: file.fileName,
      contentType: file.mimeType,
      contentDisposition: 'attachment',
      content: file.content ?? (await fileStore.readFile(file.storageKey)),
    })),
  );
}

/** The nodemailer message for a stored Message. It never loads the ticket, so no note can reach it. */
export async function buildCustomerMail(services, message) {
  const { mailFrom } = services.settings;
  const business = await getBusiness(services.db);

  return {
    from: {
      name: message.fromName || business.name || mailFrom.name,
      address: mailFrom.address,
    },
    to: toMailboxes(message.to),
    cc: toMailboxes(message.cc),
    subject: message.subject,
    messageId: message.providerMessageId,
    inReplyTo: message.threadMessageIds.at(-1),
    references: message.threadMessageIds,
    ...renderMail(business, appendSignature(message)),
    attachments: await loadAttachments(services, message),
  };
}
