const ADJUSTMENT_NOTE_FIELDS = [
  'id',
  'ticketId',
  'invoiceId',
  'number',
  'reason',
  'subtotalCents',
  'gstCents',
  'totalCents',
  'issueDate',
  'issuedBy',
  'createdAt',
];

export const adjustmentNoteSection = {
  name: 'adjustmentNotes',
  table: 'adjustmentNotes',
  fields: ADJUSTMENT_NOTE_FIELDS,
};

export function insertAdjustmentNote(db, values) {
  return db
    .insertInto('adjustmentNotes')
    .values(values)
    .returning(ADJUSTMENT_NOTE_FIELDS)
    .executeTakeFirstOrThrow();
}
