import { MAX_SUBJECT_LENGTH } from '@kelpie/rules/tickets/ticketSchemas';
import { getStatusAfterInboundMessage } from '@kelpie/rules/tickets/ticketStatus';
import { CODE_SUBJECT_SUFFIX } from '../../auth/challenges.js';
import { findOrCreateCustomer } from '../../customers/customerMatching.js';
import { notifyCustomerReply } from '../../notifications/ticketNotifications.js';
import { createTicket } from '../../tickets/createTicket.js';
import { updateTicket } from '../../tickets/updateTicket.js';
import { isOwnMessageId } from '../messageIds.js';
import { cleanLine } from '../parsing/cleanText.js';
import { findPhoneNumber } from '../parsing/findPhoneNumber.js';
import { splitQuotedText } from '../parsing/splitQuotedText.js';
import { addInboundMessage } from './addInboundMessage.js';
import { applyBounce } from './applyBounce.js';
import { isSenderBlocked } from './blockedSenderQueries.js';
import { findThreadTicket } from './findThreadTicket.js';

export const buildSetAsideResult = reason => ({ outcome: 'set-aside', reason });

function answersStaffMail({ mailFrom }, mail) {
  const messageIds = [
    ...mail.referencedMessageIds,
    ...(mail.bounce?.originalMessageIds ?? []),
  ];
  return (
    messageIds.some(messageId =>
      isOwnMessageId(mailFrom, 'staff', messageId),
    ) ||
    // Some clients drop the reply headers, and every user can read a new ticket.
    mail.subject.includes(CODE_SUBJECT_SUFFIX)
  );
}

function isOwnMail({ mailFrom }, { sender, messageId }) {
  return (
    sender?.email === mailFrom.address ||
    isOwnMessageId(mailFrom, 'customer', messageId ?? '')
  );
}

async function recordAutoReply(context, ticket, mail) {
  const location =
    ticket && (await addInboundMessage(context, ticket, mail, 'auto_reply'));
  return { outcome: 'auto-reply', ...location };
}

async function appendReply(context, ticket, mail) {
  const location = await addInboundMessage(context, ticket, mail, 'reply');
  await updateTicket(context, ticket, {
    status: getStatusAfterInboundMessage(ticket.status),
  });
  await notifyCustomerReply(context, ticket);
  return { outcome: 'appended', ...location };
}

async function openTicket(context, mail) {
  const customer = await findOrCreateCustomer(context, {
    name: mail.sender.name || mail.sender.email,
    email: mail.sender.email,
    // Quoted history holds other people's numbers.
    phone: findPhoneNumber(splitQuotedText(mail.text).text) ?? '',
  });
  const subject = cleanLine(mail.subject, MAX_SUBJECT_LENGTH) || '(No subject)';
  const ticket = await createTicket(
    context,
    { subject, enquiry: mail.text },
    customer,
  );
  const location = await addInboundMessage(context, ticket, mail, 'enquiry');
  return { outcome: 'created', ...location };
}

/** Decides what a parsed mail is, and applies it in the caller's transaction. */
export async function routeMail(context, mail) {
  const { db, settings } = context;

  if (answersStaffMail(settings, mail)) {
    return buildSetAsideResult(
      'It answers an email that Kelpie sent to staff.',
    );
  }
  if (mail.kind === 'bounce') {
    return applyBounce(context, mail.bounce);
  }
  if (isOwnMail(settings, mail)) {
    return buildSetAsideResult(
      'It is from the business’s own address, and names no customer to reply to.',
    );
  }
  if (mail.sender && (await isSenderBlocked(db, mail.sender.email))) {
    return buildSetAsideResult('Its sender is blocked.');
  }

  const ticket = await findThreadTicket(db, mail);
  if (mail.kind === 'auto-reply') {
    return recordAutoReply(context, ticket, mail);
  }
  return ticket
    ? appendReply(context, ticket, mail)
    : openTicket(context, mail);
}
