import { precompileQuery } from '../database/precompileQuery.js';

const NOTE_FIELDS = ['id', 'ticketId', 'authorId', 'body', 'createdAt'];

export const noteSection = {
  name: 'notes',
  table: 'notes',
  fields: NOTE_FIELDS,
};

const insertRow = precompileQuery((db, values) =>
  db.insertInto('notes').values(values).returning(NOTE_FIELDS),
);

export async function insertNote(db, values) {
  const [note] = await insertRow(db, values);
  return note;
}
