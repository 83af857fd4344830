import countBy from 'lodash/countBy';

const selectMarkers = (db, table, column) =>
  db.selectFrom(table).select(`${column} as marker`);

// A correction or a removal moves the entry's description to the history.
const descriptionEffect = {
  getMarker: ({ body }) => body.description,
  buildQuery: db =>
    selectMarkers(db, 'timeEntries', 'description').unionAll(
      selectMarkers(db, 'timeEntryCorrections', 'description'),
    ),
};

const createColumnEffect = (table, column) => ({
  getMarker: ({ body }) => body[column],
  buildQuery: db => selectMarkers(db, table, column),
});

const partEffect = createColumnEffect('parts', 'description');

/**
 * How to find each operation's effect in the database: by its unique content,
 * so that a copy under another id is counted too. Of the ticket edits, only a
 * booking has unique content.
 */
const SERVER_EFFECTS = {
  createTicket: createColumnEffect('tickets', 'subject'),
  addNote: createColumnEffect('notes', 'body'),
  addAttachment: createColumnEffect('attachments', 'fileName'),
  recordPayment: createColumnEffect('payments', 'amountCents'),
  addPart: partEffect,
  removePart: partEffect,
  logTime: descriptionEffect,
  correctTime: descriptionEffect,
  removeTime: {
    getMarker: ({ meta }) => meta.entry.id,
    buildQuery: db =>
      selectMarkers(db, 'timeEntryCorrections', 'timeEntryId').where(
        'isRemoval',
        '=',
        true,
      ),
  },
  editTicket: {
    getMarker: ({ body }) => body.scheduledStart && `${body.scheduledStart}/`,
    buildQuery: db =>
      selectMarkers(db, 'ticketEvents', 'toValue').where(
        'field',
        '=',
        'booking',
      ),
  },
};

/** The number of rows for each marker that operations of `type` left in the database. */
export async function countServerEffects(db, type) {
  return countBy(await SERVER_EFFECTS[type].buildQuery(db).execute(), 'marker');
}

/** What `countServerEffects` gives if each of `items` was applied exactly once. */
export function countExpectedEffects(items, type) {
  const effect = SERVER_EFFECTS[type];
  // A removed part leaves no row.
  const removedPartIds = new Set(
    items.flatMap(({ meta }) => meta.part?.id ?? []),
  );
  return countBy(
    items
      .filter(item => !removedPartIds.has(item.body.id))
      .filter(item => SERVER_EFFECTS[item.type] === effect)
      .map(effect.getMarker)
      .filter(Boolean),
  );
}
