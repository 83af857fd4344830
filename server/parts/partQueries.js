const PART_FIELDS = [
  'id',
  'ticketId',
  'userId',
  'description',
  'qty',
  'unitCents',
  'invoiceId',
  'fittedAt',
  'createdAt',
];

export const partSection = {
  name: 'parts',
  table: 'parts',
  fields: PART_FIELDS,
};

export function insertPart(db, values) {
  return db
    .insertInto('parts')
    .values(values)
    .returning(PART_FIELDS)
    .executeTakeFirstOrThrow();
}

export function findPart(db, ticketId, partId) {
  return db
    .selectFrom('parts')
    .select(PART_FIELDS)
    .where('id', '=', partId)
    .where('ticketId', '=', ticketId)
    .executeTakeFirst();
}

export async function deletePart(db, partId) {
  await db.deleteFrom('parts').where('id', '=', partId).execute();
}
