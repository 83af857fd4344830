import { canSeeTicket } from '@kelpie/rules/permissions';
import { createNotifications } from '../notifications/createNotifications.js';
import { findUser, listActiveAdminIds } from '../users/userQueries.js';
import { updateMessage } from './messageQueries.js';

/** The author, or whoever has the ticket when the author cannot open it to retry. */
async function listResponsibleUserIds(db, ticket, authorId) {
  const author = authorId && (await findUser(db, authorId));
  if (author?.active && canSeeTicket(author, ticket)) {
    return [author.id];
  }
  return ticket.assigneeId ? [ticket.assigneeId] : listActiveAdminIds(db);
}

/** Marks a message on the locked `ticket` as failed, and notifies its author. */
export async function failMessage(context, ticket, message, failureReason) {
  const { db } = context;
  await updateMessage(db, message.id, { sendState: 'failed', failureReason });

  if (!ticket.deleted && message.sendState !== 'failed') {
    const userIds = await listResponsibleUserIds(db, ticket, message.authorId);
    await createNotifications(context, userIds, {
      type: 'mail_failed',
      ticketId: ticket.id,
      title: `An email on #${ticket.number} wasn’t delivered`,
      body: failureReason,
    });
  }
}
