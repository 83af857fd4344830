import {
  TOO_BIG_TO_EMAIL_MESSAGE,
  isTooBigToEmail,
} from '@kelpie/rules/mail/mailLimits';
import { RuleError } from '@kelpie/rules/RuleError';
import { getStatusAfterReply } from '@kelpie/rules/tickets/ticketStatus';
import { listAttachments } from '../attachments/attachmentQueries.js';
import { errors } from '../errors.js';
import { updateTicket } from '../tickets/updateTicket.js';
import { findUser } from '../users/userQueries.js';
import { upsertDraft } from './draftQueries.js';
import { queueCustomerMail } from './queueCustomerMail.js';
import { sanitizeReplyBody } from './sanitizeReplyBody.js';

async function assertAttachable(db, ticket, attachmentIds) {
  const attachments = await listAttachments(db, ticket.id, attachmentIds);
  if (attachments.length < attachmentIds.length) {
    throw errors.notFound('attachment');
  }
  if (isTooBigToEmail(attachments)) {
    throw new RuleError('too_big_to_email', TOO_BIG_TO_EMAIL_MESSAGE);
  }
}

/** Queues the user's reply on the locked `ticket`, and empties their draft. */
export async function queueReply(context, ticket, reply) {
  const { db, user, now } = context;
  const attachmentIds = [...new Set(reply.attachmentIds)];
  await assertAttachable(db, ticket, attachmentIds);
  const author = await findUser(db, user.id);

  const message = await queueCustomerMail(context, ticket, {
    id: reply.id,
    kind: 'reply',
    fromName: author.name,
    to: reply.to,
    cc: reply.cc,
    subject: `Re: ${ticket.subject.replace(/^re:/i, '')}`,
    bodyHtml: sanitizeReplyBody(reply.bodyHtml),
    signatureHtml: author.signatureHtml,
    attachmentIds,
  });
  // The emptied draft's date tells the user's other phones that theirs is stale.
  await upsertDraft(db, {
    ticketId: ticket.id,
    userId: user.id,
    bodyHtml: '',
    updatedAt: now,
  });
  await updateTicket(context, ticket, {
    status: getStatusAfterReply(ticket.status, reply.awaitCustomer),
  });
  return message;
}
