import assert from 'node:assert/strict';
import { parseAmount } from '@kelpie/rules/billing/money';
import { downloadExport } from '../../support/reportFixtures.js';
import { addGst, sumValues } from './moneyActions.js';

const ALL_DATES = { from: '2000-01-01', to: '2099-12-31' };

function sumColumn(rows, heading) {
  return sumValues(rows.map(row => parseAmount(row[heading])));
}

// Not rounded, so a row that Xero would have to round fails the comparison.
function multiplyXeroRow(row) {
  const scaledQuantity = Math.round(row['*Quantity'] * 10_000);
  return (scaledQuantity * parseAmount(row['*UnitAmount'])) / 10_000;
}

/** What each export adds up to, over every record on the server. */
export async function getExportTotals(admin) {
  const [xeroRows, paymentRows, gstRows] = await Promise.all(
    ['xero-invoices', 'payments', 'gst-summary'].map(type =>
      downloadExport(admin, type, ALL_DATES),
    ),
  );
  const [accrualTotal, cashTotal] = gstRows.filter(row => row.Item === 'Total');

  return {
    xeroSubtotal: sumValues(xeroRows.map(multiplyXeroRow)),
    xeroGst: sumColumn(xeroRows, 'TaxAmount'),
    payments: sumColumn(paymentRows, 'Amount'),
    accrualSubtotal: parseAmount(accrualTotal['Sales excluding GST']),
    accrualGst: parseAmount(accrualTotal['GST on sales (1A)']),
    cashSales: parseAmount(cashTotal['Sales including GST (G1)']),
  };
}

/** Asserts that the exports have grown from `initialTotals` by exactly the records of `model`. */
export async function assertExports(admin, model, initialTotals) {
  const subtotals = model.invoices
    .filter(({ isVoid }) => !isVoid)
    .map(({ currentSubtotalCents }) => currentSubtotalCents);
  const subtotalCents = sumValues(subtotals);
  const gstCents = sumValues(subtotals.map(addGst)) - subtotalCents;
  const netCents = sumValues(model.payments.map(payment => payment.netCents));

  assert.deepEqual(await getExportTotals(admin), {
    xeroSubtotal: initialTotals.xeroSubtotal + subtotalCents,
    xeroGst: initialTotals.xeroGst + gstCents,
    payments: initialTotals.payments + netCents,
    accrualSubtotal: initialTotals.accrualSubtotal + subtotalCents,
    accrualGst: initialTotals.accrualGst + gstCents,
    cashSales: initialTotals.cashSales + netCents,
  });
}
