const DRAFT_FIELDS = ['ticketId', 'userId', 'bodyHtml', 'updatedAt'];

export function findDraft(db, ticketId, userId) {
  return db
    .selectFrom('drafts')
    .select(DRAFT_FIELDS)
    .where(({ and }) => and({ ticketId, userId }))
    .executeTakeFirst();
}

export function upsertDraft(db, draft) {
  return db
    .insertInto('drafts')
    .values(draft)
    .onConflict(conflict =>
      conflict.columns(['ticketId', 'userId']).doUpdateSet(draft),
    )
    .returning(DRAFT_FIELDS)
    .executeTakeFirstOrThrow();
}
