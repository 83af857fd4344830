/** Adds an entry to the admins' log. `summary` is shown as written, after the actor's name. */
export async function recordAuditEvent({ db, user, now }, category, summary) {
  await db
    .insertInto('auditEvents')
    .values({ actorId: user?.id, category, summary, createdAt: now })
    .execute();
}
