/** Notifies `userIds`, apart from the user who acted. `ticketId` is optional. */
export async function createNotifications(
  { db, user, now },
  userIds,
  { type, ticketId, title, body },
) {
  const rows = userIds
    .filter(userId => userId !== user?.id)
    .map(userId => ({ userId, type, ticketId, title, body, createdAt: now }));

  if (rows.length > 0) {
    await db.insertInto('notifications').values(rows).execute();
  }
}
