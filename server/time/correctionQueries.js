const VALUE_FIELDS = ['start', 'end', 'minutes', 'billable', 'description'];

/** Keeps the values that `entry` has before it is changed or removed. */
export async function insertCorrection(
  { db, user, now },
  entry,
  { isRemoval },
) {
  await db
    .insertInto('timeEntryCorrections')
    .values({
      ...Object.fromEntries(VALUE_FIELDS.map(field => [field, entry[field]])),
      timeEntryId: entry.id,
      ticketId: entry.ticketId,
      userId: entry.userId,
      isRemoval,
      correctedBy: user.id,
      correctedAt: now,
    })
    .execute();
}

/** A user's replaced values that started in `period`, oldest correction first. */
export function listCorrections(db, userId, period) {
  return db
    .selectFrom('timeEntryCorrections')
    .select(['id', 'timeEntryId', 'isRemoval', 'correctedBy', 'correctedAt'])
    .select(VALUE_FIELDS)
    .where('userId', '=', userId)
    .where('start', '>=', period.start)
    .where('start', '<', period.end)
    .orderBy('id')
    .execute();
}
