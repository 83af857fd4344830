import { hash } from 'node:crypto';
import { acquireTransactionLock } from '../database/expressions.js';
import { planImport } from './planImport.js';
import { readSheet } from './reading/readSheet.js';
import { readText } from './reading/readText.js';

const REQUESTS_PER_MINUTE = 120;

async function runImport(context, importer, sheet) {
  const { db, query } = context;
  const records = await importer.listRecords(db);
  const plan = await planImport(importer, { sheet, records, options: query });
  importer.assertRecordCount?.(records.length + plan.inserts.length);
  if (!query.preview) {
    await importer.applyPlan(context, plan);
  }

  const countRows = outcome =>
    plan.rows.filter(row => row.outcome === outcome).length;
  return {
    added: countRows('added'),
    updated: countRows('updated'),
    skipped: countRows('skipped'),
    ignoredColumns: sheet.ignoredColumns,
    ...importer.describeSheet?.(sheet),
    rows: plan.rows,
  };
}

/**
 * The route that previews or imports a CSV file. An importer has:
 * - `url`, `summary` and `querySchema`, for the route.
 * - `recordName`, as users read it, and the `layout` for readSheet.
 * - `fields`: `{ label, format, normalize }` for each imported value, where
 *   values that normalise alike count as unchanged.
 * - `readName(cells)`, and `createRowReader(sheet, query)`, whose result turns
 *   a row's cells into values or throws an InvalidRowError.
 * - `describeValues(values)`, for a new record, and `getKeys` for RecordIndex.
 * - `listRecords(db)`. A row that matches a record with a `skipReason` is skipped.
 * - `applyPlan(context, { inserts, updates })`.
 * - Optionally `describeSheet(sheet)`, which adds fields to the response, and
 *   `assertRecordCount(count)`, which refuses too large a total.
 */
export function createImportRoute(importer) {
  return {
    method: 'POST',
    url: importer.url,
    summary: importer.summary,
    access: 'admin',
    schema: { querystring: importer.querySchema },
    streamsBody: true,
    managesTransaction: true,
    requestsPerMinute: REQUESTS_PER_MINUTE,
    fastifyOptions: { compress: { encodings: ['gzip'] } },
    async handler(context) {
      const text = await readText(context.body);
      const sheet = await readSheet(text, importer.layout);
      if (context.query.preview) {
        return runImport(context, importer, sheet);
      }
      return context.runWrite(
        async writeContext => {
          await acquireTransactionLock(writeContext.db, importer.url);
          return runImport(writeContext, importer, sheet);
        },
        hash('sha256', text),
      );
    },
  };
}
