const SAVED_REPLY_FIELDS = ['id', 'title', 'bodyHtml'];

export function listSavedReplies(db) {
  return db
    .selectFrom('savedReplies')
    .select(SAVED_REPLY_FIELDS)
    .orderBy('title')
    .execute();
}

export function insertSavedReply(db, values) {
  return db
    .insertInto('savedReplies')
    .values(values)
    .returning(SAVED_REPLY_FIELDS)
    .executeTakeFirstOrThrow();
}

export function updateSavedReply(db, savedReplyId, values) {
  return db
    .updateTable('savedReplies')
    .set(values)
    .where('id', '=', savedReplyId)
    .returning(SAVED_REPLY_FIELDS)
    .executeTakeFirst();
}

export async function deleteSavedReply(db, savedReplyId) {
  await db.deleteFrom('savedReplies').where('id', '=', savedReplyId).execute();
}
