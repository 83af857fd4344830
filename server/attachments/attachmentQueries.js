import { isAnyOf } from '../database/expressions.js';

const ATTACHMENT_FIELDS = [
  'id',
  'ticketId',
  'fileName',
  'mimeType',
  'sizeBytes',
  'storageKey',
  'uploadState',
  'uploadedBy',
  'createdAt',
];

export const attachmentSection = {
  name: 'attachments',
  table: 'attachments',
  fields: ATTACHMENT_FIELDS,
};

export function insertAttachment(db, values) {
  return db
    .insertInto('attachments')
    .values(values)
    .returning(ATTACHMENT_FIELDS)
    .executeTakeFirstOrThrow();
}

/** Those of `attachmentIds` that are on the ticket `ticketId`. */
export function listAttachments(db, ticketId, attachmentIds) {
  return db
    .selectFrom('attachments')
    .select(ATTACHMENT_FIELDS)
    .where('ticketId', '=', ticketId)
    .where(isAnyOf('id', attachmentIds))
    .orderBy('createdAt')
    .execute();
}

export function findIdenticalUpload(
  db,
  { id, ticketId, uploadedBy, contentHash },
) {
  return db
    .selectFrom('attachments')
    .select(ATTACHMENT_FIELDS)
    .where(({ and }) => and({ id, ticketId, uploadedBy, contentHash }))
    .executeTakeFirst();
}
