export const USER_FIELDS = [
  'id',
  'email',
  'name',
  'role',
  'isContractor',
  'signatureHtml',
  'active',
  'mustChangePassword',
  'createdAt',
];

export function findUser(db, userId) {
  return db
    .selectFrom('users')
    .select(USER_FIELDS)
    .where('id', '=', userId)
    .executeTakeFirst();
}

/** What every user may know about the others. Disabled users stay, as timelines name them. */
export function listColleagues(db) {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'role', 'isContractor', 'active'])
    .orderBy('name')
    .execute();
}

export async function listActiveAdminIds(db) {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('active', '=', true)
    .where('role', '=', 'admin')
    .execute();
  return users.map(user => user.id);
}

/** The user with the address `email`, with the password columns that no response may hold. */
export function findAccount(db, email) {
  return db
    .selectFrom('users')
    .select([...USER_FIELDS, 'passwordHash', 'temporaryPasswordExpiresAt'])
    .where('email', '=', email)
    .executeTakeFirst();
}

export async function updateUser(db, userId, changes) {
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}

export function insertUser(db, values) {
  return db
    .insertInto('users')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function moveUnclosedTickets({ db, now }, fromUserId, assigneeId) {
  return db
    .updateTable('tickets')
    .set({ assigneeId, updatedAt: now, lastActivityAt: now })
    .where('assigneeId', '=', fromUserId)
    .where('assigneeId', 'is distinct from', assigneeId)
    .where('status', '<>', 'closed')
    .where('deleted', '=', false)
    .returning(['id', 'assigneeId'])
    .execute();
}
