import { MAX_RECIPIENT_COUNT } from '@kelpie/rules/mail/messageSchemas';
import { insertAttachment } from '../../attachments/attachmentQueries.js';
import { keepFiles } from '../../files/pendingFiles.js';
import { insertMessage } from '../../messages/messageQueries.js';
import { splitQuotedText } from '../parsing/splitQuotedText.js';

const listEmails = mailboxes => mailboxes.map(mailbox => mailbox.email);

/** The other people on a mail, whom a reply would copy. */
function getOtherRecipients({ mailFrom }, mail) {
  const to = listEmails(mail.to);
  const cc = listEmails(mail.cc);
  // Mail that does not name our mailbox came through an alias of it, in To.
  const namesMailbox = [...to, ...cc].includes(mailFrom.address);
  const listOthers = emails =>
    emails
      .filter(email => email !== mailFrom.address)
      .slice(0, MAX_RECIPIENT_COUNT);

  return { to: namesMailbox ? listOthers(to) : [], cc: listOthers(cc) };
}

async function keepAttachments({ db, now }, ticket, files) {
  const attachmentIds = [];
  for (const file of files) {
    await keepFiles(db, [file.storageKey]);
    const attachment = await insertAttachment(db, {
      ...file,
      ticketId: ticket.id,
      createdAt: now,
    });
    attachmentIds.push(attachment.id);
  }
  return attachmentIds;
}

/** Adds `mail` and its files to the locked `ticket`. An enquiry stays whole, and a reply's history is folded. */
export async function addInboundMessage(context, ticket, mail, kind) {
  const message = await insertMessage(context.db, {
    ticketId: ticket.id,
    direction: 'inbound',
    kind,
    fromName: mail.sender?.name ?? '',
    fromEmail: mail.sender?.email ?? '',
    ...getOtherRecipients(context.settings, mail),
    subject: mail.subject,
    ...(kind === 'enquiry' ? { text: mail.text } : splitQuotedText(mail.text)),
    attachmentIds: await keepAttachments(context, ticket, mail.attachments),
    sendState: 'sent',
    providerMessageId: mail.messageId,
    createdAt: context.now,
  });
  return { ticketId: ticket.id, messageId: message.id };
}
