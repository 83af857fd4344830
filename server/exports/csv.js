import { create as createContentDisposition } from 'content-disposition';
import Papa from 'papaparse';

// Without it, Excel decodes the file as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
// A cell that a spreadsheet would evaluate, unless it is a negative number.
const FORMULA_CELL = /^(?!-\d+(\.\d+)?$)([\t\r]|\s*[=+\-@])/;

/** `columns` maps each heading to a function that returns a record's cell. */
export function buildCsv(columns, records) {
  const cellGetters = Object.values(columns);
  const rows = records.map(record =>
    cellGetters.map(getCell => getCell(record)),
  );
  const csv = Papa.unparse([Object.keys(columns), ...rows], {
    escapeFormulae: FORMULA_CELL,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** Sets the download headers on `reply`, and returns the body for the handler to return. */
export function createCsvDownload(reply, { fileName, columns, records }) {
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', createContentDisposition(fileName));
  return buildCsv(columns, records);
}
