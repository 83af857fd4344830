import { TYPES_BY_TOGGLE } from '@kelpie/rules/notifications/notifications';

export async function getToggles(db, userId) {
  const rows = await db
    .selectFrom('mutedNotificationTypes')
    .select('type')
    .where('userId', '=', userId)
    .execute();

  return Object.fromEntries(
    Object.entries(TYPES_BY_TOGGLE).map(([toggleName, type]) => [
      toggleName,
      !rows.some(row => row.type === type),
    ]),
  );
}

export async function saveToggle(db, userId, toggleName, isEnabled) {
  const type = TYPES_BY_TOGGLE[toggleName];
  const query = isEnabled
    ? db
        .deleteFrom('mutedNotificationTypes')
        .where('userId', '=', userId)
        .where('type', '=', type)
    : db
        .insertInto('mutedNotificationTypes')
        .values({ userId, type })
        .onConflict(conflict => conflict.doNothing());
  await query.execute();
}
