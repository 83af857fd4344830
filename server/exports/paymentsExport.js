import { formatDecimal } from '@kelpie/rules/billing/money';
import { PAYMENT_METHOD_LABELS } from '@kelpie/rules/billing/payment';
import { formatCsvDate } from './formatCsvDate.js';
import { listTakings } from './paymentQueries.js';

export const paymentsExport = {
  note: 'Refunds are negative. Payments that were reversed as mistakes are left out.',
  columns: {
    Date: row => formatCsvDate(row.date),
    Type: row => (row.kind === 'refund' ? 'Refund' : 'Payment'),
    Method: row => PAYMENT_METHOD_LABELS[row.method],
    Amount: row => formatDecimal(row.amountCents),
    Customer: row => row.customerName,
    Invoices: row => row.invoiceNumbers,
    Ticket: row => row.ticketNumber,
    Reference: row => row.reference,
    'Recorded by': row => row.recordedByName,
  },
  countRecords: gstSummary => gstSummary.cash.count,
  listRecords: listTakings,
};
