export function listBlockedSenders(db) {
  return db
    .selectFrom('blockedSenders')
    .select(['id', 'email', 'createdAt'])
    .orderBy('email')
    .execute();
}

export async function isSenderBlocked(db, email) {
  const blockedSender = await db
    .selectFrom('blockedSenders')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return blockedSender !== undefined;
}

export function blockSender({ db, now }, email) {
  return db
    .insertInto('blockedSenders')
    .values({ email, createdAt: now })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'email', 'createdAt'])
    .executeTakeFirstOrThrow();
}

export async function unblockSender(db, blockedSenderId) {
  await db
    .deleteFrom('blockedSenders')
    .where('id', '=', blockedSenderId)
    .execute();
}
