import Papa from 'papaparse';
import { createInvalidFileError, quoteCell } from '../importErrors.js';
import { normalizeHeading } from './headings.js';

const MAX_HEADER_ROW_NUMBER = 30;
const MAX_SEARCHED_LENGTH = 100_000;
const DELIMITERS = [',', ';', '\t', '|'];

function findColumns(headings, layout) {
  return headings
    .map((heading, index) => ({
      ...layout.headings.get(normalizeHeading(heading)),
      index,
    }))
    .filter(column => column.field)
    .sort((left, right) => left.rank - right.rank);
}

function listCandidates(text, layout) {
  return DELIMITERS.flatMap(delimiter =>
    Papa.parse(text.slice(0, MAX_SEARCHED_LENGTH), {
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
    }).data.map((headings, index) => ({
      delimiter,
      rowNumber: index + 1,
      headings,
      columns: findColumns(headings, layout),
    })),
  );
}

function assertRequiredColumns({ rowNumber, headings, columns }, layout) {
  const missing = layout.requiredColumns.find(
    ({ fields }) => !columns.some(column => fields.includes(column.field)),
  );
  if (!missing) {
    return;
  }
  const problem =
    columns.length > 0
      ? `Row ${rowNumber}, ${quoteCell(headings.join(', '))}, has no heading for ${missing.description}`
      : 'No headings were recognised';
  throw createInvalidFileError(
    `${problem}. Start the sheet with headings like ${layout.example}`,
  );
}

function assertDistinctHeadings({ rowNumber, headings, columns }) {
  const seenHeadings = new Set();
  for (const { index } of columns) {
    const heading = normalizeHeading(headings[index]);
    if (seenHeadings.has(heading)) {
      throw createInvalidFileError(
        `Row ${rowNumber} has the heading ${quoteCell(headings[index])} twice. Rename or remove one of those columns`,
      );
    }
    seenHeadings.add(heading);
  }
}

/**
 * The row and delimiter that give the most known headings, as
 * `{ delimiter, rowNumber, headings, columns }`. Papa Parse's own guess of the
 * delimiter is misled by a title or by decimal commas.
 */
export function findHeader(text, layout) {
  const [header] = listCandidates(text, layout).sort(
    (left, right) => right.columns.length - left.columns.length,
  );
  assertRequiredColumns(header, layout);
  assertDistinctHeadings(header);
  return header;
}
