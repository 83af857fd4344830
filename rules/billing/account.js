import { isLiveInvoice, listInvoiceAdjustments } from './invoice.js';
import { sumCents } from './money.js';
import { getNetCents } from './payment.js';

function compareIssueOrder(left, right) {
  return Date.parse(left.sentAt) - Date.parse(right.sentAt);
}

function getAdjustedCents(records, invoice) {
  return sumCents(listInvoiceAdjustments(records, invoice), 'totalCents');
}

// In order of precedence. Existing allocations come first, so that a change to
// one invoice or payment never takes money away from another.
function listAllocationCandidates({ allocations, payments }, liveInvoices) {
  return [
    ...allocations,
    ...payments.map(({ id, invoiceId }) => ({ paymentId: id, invoiceId })),
    ...liveInvoices.flatMap(invoice =>
      payments.map(({ id }) => ({ paymentId: id, invoiceId: invoice.id })),
    ),
  ];
}

function allocatePayments(records) {
  const liveInvoices = records.invoices
    .filter(isLiveInvoice)
    .sort(compareIssueOrder);
  const unpaidCents = Object.fromEntries(
    liveInvoices.map(invoice => [
      invoice.id,
      invoice.totalCents + getAdjustedCents(records, invoice),
    ]),
  );
  const unallocatedCents = Object.fromEntries(
    records.payments.map(payment => [
      payment.id,
      getNetCents(records, payment),
    ]),
  );

  const allocations = new Map();
  for (const candidate of listAllocationCandidates(records, liveInvoices)) {
    const { paymentId, invoiceId } = candidate;
    const cents = Math.min(
      candidate.amountCents ?? Infinity,
      unallocatedCents[paymentId],
      unpaidCents[invoiceId] ?? 0,
    );
    if (cents > 0) {
      unallocatedCents[paymentId] -= cents;
      unpaidCents[invoiceId] -= cents;
      const key = `${paymentId} ${invoiceId}`;
      const amountCents = (allocations.get(key)?.amountCents ?? 0) + cents;
      allocations.set(key, { paymentId, invoiceId, amountCents });
    }
  }
  return [...allocations.values()];
}

function settleInvoice(records, allocations, invoice) {
  if (!isLiveInvoice(invoice)) {
    return invoice;
  }
  const adjustedCents = getAdjustedCents(records, invoice);
  const paidCents = sumCents(
    allocations.filter(({ invoiceId }) => invoiceId === invoice.id),
  );
  const balanceCents = invoice.totalCents + adjustedCents - paidCents;
  const status = balanceCents === 0 ? 'paid' : 'sent';
  return { ...invoice, adjustedCents, paidCents, balanceCents, status };
}

/**
 * A ticket's account: its money `records` with every payment applied.
 * `creditCents` is money held that pays no invoice, and `unpaidInvoices` is
 * oldest first. The server stores the result, and the phone runs it again over
 * payments that are still in its outbox.
 */
export function settleAccount(records) {
  const { adjustmentNotes, payments, refunds } = records;
  const allocations = allocatePayments(records);
  const invoices = records.invoices.map(invoice =>
    settleInvoice(records, allocations, invoice),
  );
  const unpaidInvoices = invoices
    .filter(invoice => invoice.status === 'sent')
    .sort(compareIssueOrder);
  const netCents = payments.reduce(
    (total, payment) => total + getNetCents(records, payment),
    0,
  );

  return {
    invoices,
    adjustmentNotes,
    payments,
    refunds,
    allocations,
    unpaidInvoices,
    balanceCents: sumCents(unpaidInvoices, 'balanceCents'),
    creditCents: netCents - sumCents(allocations),
  };
}
