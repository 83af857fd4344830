import { formatDecimal } from '@kelpie/rules/billing/money';
import { formatCsvDate } from './formatCsvDate.js';
import { getGstSummary } from './gstSummary.js';

export const gstExport = {
  note: 'Use the total of one basis only: the one that the business reports GST on. Purchases aren’t included.',
  columns: {
    From: row => formatCsvDate(row.from),
    To: row => formatCsvDate(row.to),
    Basis: row => row.basis,
    Item: row => row.label,
    Count: row => row.count,
    'Sales excluding GST': row => formatDecimal(row.totalCents - row.gstCents),
    'GST on sales (1A)': row => formatDecimal(row.gstCents),
    'Sales including GST (G1)': row => formatDecimal(row.totalCents),
  },
  async listRecords(db, range) {
    const { accrual, cash } = await getGstSummary(db, range);
    return [
      { basis: 'Accrual', ...accrual },
      { basis: 'Cash', ...cash },
    ];
  },
  listRows: ({ basis, items, ...total }, { from, to }) =>
    [...items, { ...total, label: 'Total' }].map(item => ({
      ...item,
      basis,
      from,
      to,
    })),
};
