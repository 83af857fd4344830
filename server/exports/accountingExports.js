import { getExportFileName } from '@kelpie/rules/reports/accountingExports';
import { errors } from '../errors.js';
import { buildCsv } from './csv.js';
import { gstExport } from './gstExport.js';
import { getGstSummary } from './gstSummary.js';
import { paymentsExport } from './paymentsExport.js';
import { xeroExport } from './xeroExport.js';

// Bounds the memory that an export takes, and keeps its email deliverable.
const MAX_RECORD_COUNT = 20_000;

/**
 * Each has CSV `columns`, `listRecords(db, options)` and a `note` for its email,
 * where `options` is `{ type, from, to, timeZone, accountCode }`. Optional:
 * - `listRows(record, options)`: for a record that takes several rows.
 * - `countRecords(gstSummary)`: for an export that grows with its range.
 * - `recordsPerAttachment`: splits an emailed export into several files.
 */
export const EXPORTS = {
  'gst-summary': gstExport,
  payments: paymentsExport,
  'xero-invoices': xeroExport,
};

function listExportRows(records, options) {
  const { listRows } = EXPORTS[options.type];
  return listRows
    ? records.flatMap(record => listRows(record, options))
    : records;
}

export async function assertExportSize(db, options) {
  const { countRecords } = EXPORTS[options.type];
  if (
    countRecords &&
    countRecords(await getGstSummary(db, options)) > MAX_RECORD_COUNT
  ) {
    throw errors.tooLarge(
      `An export holds up to ${MAX_RECORD_COUNT.toLocaleString('en-AU')} invoices or payments. Choose a shorter period`,
    );
  }
}

/** The whole export as one file, for createCsvDownload. */
export async function buildExportDownload(db, options) {
  const { columns, listRecords } = EXPORTS[options.type];
  return {
    fileName: getExportFileName(options),
    columns,
    records: listExportRows(await listRecords(db, options), options),
  };
}

export async function buildExportAttachments(db, options) {
  const {
    columns,
    listRecords,
    recordsPerAttachment = MAX_RECORD_COUNT,
  } = EXPORTS[options.type];
  const records = await listRecords(db, options);
  const partCount = Math.ceil(records.length / recordsPerAttachment) || 1;

  return Array.from({ length: partCount }, (_, index) => {
    const start = index * recordsPerAttachment;
    const partRecords = records.slice(start, start + recordsPerAttachment);
    const suffix = partCount > 1 ? `-part-${index + 1}` : '';
    return {
      fileName: getExportFileName(options, suffix),
      mimeType: 'text/csv; charset=utf-8',
      content: buildCsv(columns, listExportRows(partRecords, options)),
    };
  });
}
