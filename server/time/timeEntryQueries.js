export const TIME_ENTRY_FIELDS = [
  'id',
  'ticketId',
  'userId',
  'start',
  'end',
  'minutes',
  'billable',
  'description',
  'invoiceId',
  'createdAt',
  'updatedAt',
];

export const timeEntrySection = {
  name: 'timeEntries',
  table: 'timeEntries',
  fields: TIME_ENTRY_FIELDS,
};

/** The id of an entry's ticket, or null. It never changes, so it is read without a lock. */
export async function findEntryTicketId(db, entryId) {
  const entry = await db
    .selectFrom('timeEntries')
    .select('ticketId')
    .where('id', '=', entryId)
    .executeTakeFirst();
  return entry?.ticketId ?? null;
}

export function lockTimeEntry(db, entryId) {
  return db
    .selectFrom('timeEntries')
    .select(TIME_ENTRY_FIELDS)
    .where('id', '=', entryId)
    .forUpdate()
    .executeTakeFirst();
}

export function insertTimeEntry(db, values) {
  return db
    .insertInto('timeEntries')
    .values(values)
    .returning(TIME_ENTRY_FIELDS)
    .executeTakeFirstOrThrow();
}

export function updateTimeEntry(db, entryId, values) {
  return db
    .updateTable('timeEntries')
    .set(values)
    .where('id', '=', entryId)
    .returning(TIME_ENTRY_FIELDS)
    .executeTakeFirstOrThrow();
}

export async function deleteTimeEntry(db, entryId) {
  await db.deleteFrom('timeEntries').where('id', '=', entryId).execute();
}
