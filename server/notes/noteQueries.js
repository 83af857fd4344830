const NOTE_FIELDS = ['id', 'ticketId', 'authorId', 'body', 'createdAt'];

export const noteSection = {
  name: 'notes',
  table: 'notes',
  fields: NOTE_FIELDS,
};

export function insertNote(db, values) {
  return db
    .insertInto('notes')
    .values(values)
    .returning(NOTE_FIELDS)
    .executeTakeFirstOrThrow();
}
