import { RecordIndex } from './RecordIndex.js';
import { InvalidRowError, truncateCell } from './importErrors.js';
import { mapInBatches } from './mapInBatches.js';
import { describeChanges, getChanges } from './rowChanges.js';

/** Reserves `target`, a key or a record, for one row. A later row with the same target is skipped. */
function claimTarget({ importer, rowNumbersByTarget }, target, rowNumber) {
  if (rowNumbersByTarget.has(target)) {
    throw new InvalidRowError(
      `Same ${importer.recordName} as row ${rowNumbersByTarget.get(target)}`,
    );
  }
  rowNumbersByTarget.set(target, rowNumber);
}

function planInsert(plan, values, rowNumber) {
  claimTarget(plan, values, rowNumber);
  plan.index.addRecord(values);
  plan.inserts.push(values);
  return {
    outcome: 'added',
    reason: plan.importer.describeValues(values),
  };
}

function planUpdate(plan, record, values, rowNumber) {
  const { fields } = plan.importer;
  if (record.skipReason) {
    throw new InvalidRowError(record.skipReason);
  }
  claimTarget(plan, record, rowNumber);

  const changes = getChanges(fields, record, values);
  if (!changes) {
    return {
      outcome: 'skipped',
      reason: 'Already up to date',
      isUpToDate: true,
    };
  }
  const reason = describeChanges(fields, record, changes);
  // Later rows see the changed record, as they would in a second import.
  plan.index.updateRecord(record, changes);
  plan.updates.push({ id: record.id, ...changes });
  return { outcome: 'updated', reason };
}

function findRecord({ importer, index }, values) {
  const matches = index.findMatches(values);
  const identicalRecord = matches.find(
    record => !getChanges(importer.fields, record, values),
  );
  const updatableRecords = matches.filter(record => !record.skipReason);
  if (!identicalRecord && updatableRecords.length > 1) {
    throw new InvalidRowError(
      `Matches more than one ${importer.recordName} that you already have`,
    );
  }
  return identicalRecord ?? updatableRecords[0] ?? matches[0];
}

function planRow(plan, { rowNumber, values }) {
  const record = findRecord(plan, values);
  return record
    ? planUpdate(plan, record, values, rowNumber)
    : planInsert(plan, values, rowNumber);
}

function parseRow(plan, { rowNumber, cells, problem }) {
  if (problem) {
    throw new InvalidRowError(problem);
  }
  const values = plan.readRow(cells);
  const keys = plan.importer.getKeys(values);
  claimTarget(plan, keys.find(Boolean), rowNumber);
  return { values, keyRank: keys.findIndex(Boolean) };
}

function catchInvalidRow(processRow) {
  try {
    return processRow();
  } catch (error) {
    if (error instanceof InvalidRowError) {
      return { outcome: 'skipped', reason: error.message };
    }
    throw error;
  }
}

/** Decides what each row of `sheet` does to the stored `records`, as `{ rows, inserts, updates }`. */
export async function planImport(importer, { sheet, records, options }) {
  const plan = {
    importer,
    readRow: importer.createRowReader(sheet, options),
    index: new RecordIndex(importer.getKeys),
    rowNumbersByTarget: new Map(),
    inserts: [],
    updates: [],
  };
  await mapInBatches(records, record => plan.index.addRecord(record));

  const parsedRows = await mapInBatches(sheet.rows, row => ({
    rowNumber: row.rowNumber,
    name: truncateCell(importer.readName(row.cells)),
    ...catchInvalidRow(() => parseRow(plan, row)),
  }));
  const invalidRows = parsedRows.filter(row => !row.values);
  // Stronger keys go first, so a loose match never takes another row's record.
  const validRows = parsedRows
    .filter(row => row.values)
    .sort((left, right) => left.keyRank - right.keyRank);
  const plannedRows = await mapInBatches(validRows, row => ({
    rowNumber: row.rowNumber,
    name: row.name,
    ...catchInvalidRow(() => planRow(plan, row)),
  }));

  const rows = [...invalidRows, ...plannedRows].sort(
    (left, right) => left.rowNumber - right.rowNumber,
  );
  return { rows, inserts: plan.inserts, updates: plan.updates };
}
