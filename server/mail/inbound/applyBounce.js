import { failMessage } from '../../messages/failMessage.js';
import { findDelivery, updateMessage } from '../../messages/messageQueries.js';
import { findTicket } from '../../tickets/ticketQueries.js';

async function findBouncedMessage(db, originalMessageIds) {
  for (const providerMessageId of originalMessageIds) {
    const message = await findDelivery(db, { providerMessageId });
    if (message) {
      return message;
    }
  }
  return undefined;
}

async function failBouncedMessage(context, { id, ticketId }, bounce) {
  const { db } = context;
  const ticket = await findTicket(db, ticketId);
  const message = await findDelivery(db, { id });

  const namedRecipients = [...message.to, ...message.cc].filter(address =>
    bounce.recipients.includes(address),
  );
  // A bounce from a forwarded mailbox names an address that we never used.
  const bounced = namedRecipients.length > 0 ? namedRecipients : message.to;

  await updateMessage(db, id, {
    acceptedRecipients: message.acceptedRecipients.filter(
      address => !bounced.includes(address),
    ),
  });
  const reason = `It bounced from ${bounced.join(', ')}: ${bounce.reason}`;
  await failMessage(context, ticket, message, reason);
}

/** Fails the message that a permanent bounce is about. A delay notice changes nothing. */
export async function applyBounce(context, bounce) {
  const message = await findBouncedMessage(
    context.db,
    bounce.originalMessageIds,
  );
  if (message && bounce.isPermanent) {
    await failBouncedMessage(context, message, bounce);
  }
  return {
    outcome: 'bounce',
    ticketId: message?.ticketId,
    messageId: message?.id,
  };
}
