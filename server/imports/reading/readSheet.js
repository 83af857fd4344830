import { formatCount } from '@kelpie/rules/formatCount';
import {
  MAX_IMPORT_ROW_COUNT,
  createImportTooLargeError,
} from '@kelpie/rules/imports';
import Papa from 'papaparse';
import {
  createInvalidFileError,
  quoteCell,
  truncateCell,
} from '../importErrors.js';
import { mapInBatches } from '../mapInBatches.js';
import { findHeader } from './findHeader.js';

// Bounds the work per cell. Every field's limit is lower, so a cut value is never saved.
const MAX_CELL_LENGTH = 400;
// Bounds the parser's work on one line.
const MAX_LINE_LENGTH = 50_000;
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const EMPTY_PLACEHOLDER = /^([-–—?]+|#?n\/a|none|null|nil|unknown|tb[ac])$/i;
// Exports write ="0491" or '0491 to stop a spreadsheet from converting a cell.
const TEXT_ESCAPE = /^="(.*)"$|^'(?=[\d=+\-@])/;

function cleanCell(cell = '') {
  const text = cell
    .slice(0, MAX_LINE_LENGTH)
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(/\s+/g, space => (space.includes('\n') ? '\n' : ' '))
    .replace(/,?\n/g, ', ')
    .replace(TEXT_ESCAPE, '$1')
    .slice(0, MAX_CELL_LENGTH)
    .normalize();
  return EMPTY_PLACEHOLDER.test(text) ? '' : text;
}

function assertLineLengths(text) {
  for (const [line] of text.matchAll(/[^\n]+/g)) {
    if (line.length > MAX_LINE_LENGTH) {
      throw createInvalidFileError(
        `The row that starts ${quoteCell(line)} has over ${formatCount(MAX_LINE_LENGTH, 'character')}. Shorten or remove it`,
      );
    }
  }
}

function parseRows(text, header) {
  const { data, errors } = Papa.parse(text, {
    delimiter: header.delimiter,
    preview: header.rowNumber + MAX_IMPORT_ROW_COUNT + 1,
    // Fast mode splits every line of the file before it applies `preview`.
    fastMode: false,
  });
  if (errors.length > 0) {
    throw createInvalidFileError(
      `Row ${errors[0].row + 1} has a quotation mark (") out of place. Remove it, or save the file again from your spreadsheet`,
    );
  }
  const rawRows = data.slice(header.rowNumber);
  if (rawRows.length > MAX_IMPORT_ROW_COUNT) {
    throw createImportTooLargeError();
  }
  return rawRows;
}

function findLayoutProblem(rawCells, { headings, columns }) {
  if (rawCells.slice(headings.length).some(cell => cell.trim())) {
    return 'Has more cells than there are headings. Check for a value that is split in two';
  }
  const isHeader = columns.every(
    ({ index }) => rawCells[index] === headings[index],
  );
  return isHeader ? 'Repeats the headings' : undefined;
}

function readCells(rawCells, columns) {
  const cells = {};
  for (const { field, index } of columns) {
    cells[field] ||= cleanCell(rawCells[index]);
  }
  return cells;
}

function listIgnoredColumns({ headings, columns }, rawRows) {
  const indexes = new Set();
  for (const rawCells of rawRows) {
    rawCells.forEach((cell, index) => cell && indexes.add(index));
  }
  columns.forEach(column => indexes.delete(column.index));

  return headings
    .map((heading, index) => heading.trim() || `Column ${index + 1}`)
    .filter((_heading, index) => indexes.has(index))
    .map(truncateCell);
}

/**
 * Reads CSV text into `{ delimiter, rows, ignoredColumns }`, without blank rows.
 * A row is `{ rowNumber, cells, problem }`, numbered as a spreadsheet shows it.
 * `cells[field]` is the first value in that field's columns, by rank, and is
 * undefined when the file has no such column.
 *
 * `layout` is `{ headings, requiredColumns, example }`.
 */
export async function readSheet(fileText, layout) {
  const text = fileText
    .replace(/\r\n?/g, '\n')
    // Excel takes this line as an instruction, and gives it no row number.
    .replace(/^sep=.\n/i, '')
    .trimEnd();
  if (!text) {
    throw createInvalidFileError('This file is empty');
  }

  assertLineLengths(text);
  const header = findHeader(text, layout);
  const rawRows = parseRows(text, header);
  const rows = await mapInBatches(rawRows, (rawCells, index) =>
    rawCells.some(cell => cell.trim())
      ? {
          rowNumber: header.rowNumber + index + 1,
          cells: readCells(rawCells, header.columns),
          problem: findLayoutProblem(rawCells, header),
        }
      : null,
  );
  if (!rows.some(Boolean)) {
    throw createInvalidFileError('This file has no rows under its headings');
  }
  return {
    delimiter: header.delimiter,
    rows: rows.filter(Boolean),
    ignoredColumns: listIgnoredColumns(header, rawRows),
  };
}
