import { randomUUID } from 'node:crypto';
import { RuleError } from '@kelpie/rules/RuleError';
import { addJob } from '../jobs/addJob.js';
import { renderMailContent } from '../mail/mailLayout.js';
import { buildMessageId } from '../mail/messageIds.js';
import { tagSubject } from '../mail/subjectTag.js';
import {
  getCustomerEmail,
  insertMessage,
  insertMessageFiles,
  listThreadMessageIds,
  updateMessage,
} from './messageQueries.js';

const MAX_RECENT_REFERENCE_COUNT = 19;

async function getDefaultRecipients(db, ticket) {
  const email = await getCustomerEmail(db, ticket.customerId);
  if (!email) {
    throw new RuleError(
      'no_email_address',
      'This customer has no email address',
    );
  }
  return [email];
}

function normalizeRecipients({ mailFrom }, to, cc) {
  if ([...to, ...cc].includes(mailFrom.address)) {
    throw new RuleError(
      'own_mailbox',
      `${mailFrom.address} is the business’s own mailbox. Use another address`,
    );
  }
  return {
    to: [...new Set(to)],
    cc: [...new Set(cc)].filter(address => !to.includes(address)),
  };
}

// A long thread keeps its first ID, by which mail clients group it.
function shortenReferences(messageIds) {
  return [
    ...messageIds.slice(0, 1),
    ...messageIds.slice(1).slice(-MAX_RECENT_REFERENCE_COUNT),
  ];
}

/**
 * Adds an outbound Message to the locked `ticket`, and a job that sends it once
 * the caller's transaction commits.
 *
 * `mail` has `kind`, `subject`, and either `content` (see renderMailContent) or
 * sanitised `bodyHtml`. Optional: `documentId`, `to` (the customer by default),
 * `cc`, `fromName` (the business by default), `signatureHtml`, `attachmentIds`,
 * and `files` as `[{ fileName, mimeType, content }]`.
 */
export async function queueCustomerMail(context, ticket, mail) {
  const { db, settings, user, now } = context;
  const { id = randomUUID(), cc = [], files = [] } = mail;
  const to = mail.to ?? (await getDefaultRecipients(db, ticket));

  const message = await insertMessage(db, {
    id,
    ticketId: ticket.id,
    direction: 'outbound',
    kind: mail.kind,
    documentId: mail.documentId,
    authorId: user?.id,
    fromName: mail.fromName ?? '',
    fromEmail: settings.mailFrom.address,
    ...normalizeRecipients(settings, to, cc),
    subject: tagSubject(mail.subject, ticket.number),
    bodyHtml: mail.bodyHtml ?? renderMailContent(mail.content),
    signatureHtml: mail.signatureHtml,
    attachmentIds: mail.attachmentIds,
    sendState: 'queued',
    providerMessageId: buildMessageId(settings.mailFrom, 'customer', id),
    threadMessageIds: shortenReferences(
      await listThreadMessageIds(db, ticket.id),
    ),
    createdAt: now,
  });
  await insertMessageFiles(db, id, files);
  await addJob(db, 'send_message', { messageId: id });
  return message;
}

/** Queues a failed message again. Any other is returned as it is, so a repeat sends once. */
export async function retryCustomerMail({ db, settings }, message, to) {
  if (message.sendState !== 'failed' || message.withdrawn) {
    return message;
  }
  await addJob(db, 'send_message', { messageId: message.id });
  return updateMessage(db, message.id, {
    ...normalizeRecipients(settings, to ?? message.to, message.cc),
    sendState: 'queued',
    failureReason: null,
  });
}
