import { GST_PERCENT, scaleCents, sumCents } from '@kelpie/rules/billing/money';
import { listTakingsTotals } from './paymentQueries.js';
import { listSalesTotals } from './salesQueries.js';

const SALES_LABELS = {
  invoice: 'Invoices issued',
  adjustment: 'Adjustment notes',
  void: 'Earlier invoices voided',
};
const TAKINGS_LABELS = { payment: 'Payments received', refund: 'Refunds' };

// Every sale is taxable, so GST is a fixed share of any money received.
function addIncludedGst(total) {
  const gstCents = scaleCents(total.totalCents, GST_PERCENT, 100 + GST_PERCENT);
  return { ...total, gstCents };
}

function buildBasis(labels, totals) {
  const items = Object.entries(labels).map(([kind, label]) => ({
    kind,
    label,
    count: 0,
    gstCents: 0,
    totalCents: 0,
    ...totals.find(total => total.kind === kind),
  }));

  return {
    items,
    count: items.reduce((count, item) => count + item.count, 0),
    gstCents: sumCents(items, 'gstCents'),
    totalCents: sumCents(items, 'totalCents'),
  };
}

/** Sales and their GST in `range` on both accounting bases: by invoice date and by payment date. */
export async function getGstSummary(db, range) {
  const [salesTotals, takingsTotals] = await Promise.all([
    listSalesTotals(db, range),
    listTakingsTotals(db, range),
  ]);

  return {
    accrual: buildBasis(SALES_LABELS, salesTotals),
    cash: buildBasis(TAKINGS_LABELS, takingsTotals.map(addIncludedGst)),
  };
}
