const MESSAGE_FIELDS = [
  'id',
  'ticketId',
  'direction',
  'kind',
  'documentId',
  'authorId',
  'fromName',
  'fromEmail',
  'to',
  'cc',
  'subject',
  'bodyHtml',
  'signatureHtml',
  'text',
  'quotedText',
  'attachmentIds',
  'sendState',
  'failureReason',
  'withdrawn',
  'providerMessageId',
  'createdAt',
];

const DELIVERY_FIELDS = ['acceptedRecipients', 'threadMessageIds'];

export const messageSection = {
  name: 'messages',
  table: 'messages',
  fields: MESSAGE_FIELDS,
};

export function insertMessage(db, values) {
  return db
    .insertInto('messages')
    .values(values)
    .returning(MESSAGE_FIELDS)
    .executeTakeFirstOrThrow();
}

export async function insertMessageFiles(db, messageId, files) {
  for (const { fileName, mimeType, content } of files) {
    await db
      .insertInto('messageFiles')
      .values({ messageId, fileName, mimeType, content })
      .execute();
  }
}

export function listMessageFiles(db, messageId) {
  return db
    .selectFrom('messageFiles')
    .select(['fileName', 'mimeType', 'content'])
    .where('messageId', '=', messageId)
    .execute();
}

export function updateMessage(db, messageId, values) {
  return db
    .updateTable('messages')
    .set(values)
    .where('id', '=', messageId)
    .returning(MESSAGE_FIELDS)
    .executeTakeFirstOrThrow();
}

function selectOutboundMessages(db) {
  return db
    .selectFrom('messages')
    .select(MESSAGE_FIELDS)
    .where('direction', '=', 'outbound');
}

export function findOutboundMessage(db, ticketId, messageId) {
  return selectOutboundMessages(db)
    .where('ticketId', '=', ticketId)
    .where('id', '=', messageId)
    .executeTakeFirst();
}

/** The outbound message whose columns equal `filter`, with the fields that only sending needs. */
export function findDelivery(db, filter) {
  return selectOutboundMessages(db)
    .select(DELIVERY_FIELDS)
    .where(({ and }) => and(filter))
    .executeTakeFirst();
}

export function findEnquiryMessage(db, ticketId) {
  return db
    .selectFrom('messages')
    .select('fromEmail')
    .where('ticketId', '=', ticketId)
    .where('kind', '=', 'enquiry')
    .executeTakeFirst();
}

/** The Message-IDs of a ticket's conversation, oldest first. */
export async function listThreadMessageIds(db, ticketId) {
  const messages = await db
    .selectFrom('messages')
    .select('providerMessageId')
    .where('ticketId', '=', ticketId)
    .where('providerMessageId', 'is not', null)
    .where('kind', '!=', 'auto_reply')
    .where('sendState', '!=', 'failed')
    .orderBy('createdAt')
    .execute();
  return messages.map(message => message.providerMessageId);
}

export async function getCustomerEmail(db, customerId) {
  const { email } = await db
    .selectFrom('customers')
    .select('email')
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  return email;
}

/** Permanently fails the undelivered mail about `document`, such as a voided invoice. */
export async function withdrawDocumentMail(db, document, failureReason) {
  await db
    .updateTable('messages')
    .set({ sendState: 'failed', withdrawn: true, failureReason })
    .where('ticketId', '=', document.ticketId)
    .where('documentId', '=', document.id)
    .where('sendState', '!=', 'sent')
    .execute();
}
