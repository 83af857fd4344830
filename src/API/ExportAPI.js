import { getExportFileName } from '@kelpie/rules/reports/accountingExports';
import { defineRead, defineWrite } from './serverApi';

export const getExportTotals = defineRead('/exports/totals');
export const emailExport = defineWrite('POST', '/exports/:type/email');

/** An export's CSV, for shareServerFile. */
export function getExportFile({ type, from, to, accountCode }) {
  return {
    path: `/exports/${type}/csv?from=${from}&to=${to}&accountCode=${encodeURIComponent(accountCode)}`,
    fileName: getExportFileName({ type, from, to }),
    mimeType: 'text/csv',
  };
}
