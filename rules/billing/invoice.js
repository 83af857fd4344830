import { RuleError } from '../RuleError.js';
import {
  calculateGst,
  formatCents,
  sumCents,
  MAX_AMOUNT_CENTS,
} from './money.js';

/** Issued and not void. */
export function isLiveInvoice(invoice) {
  return invoice.status === 'sent' || invoice.status === 'paid';
}

export function isOverdue(invoice, today) {
  return invoice.status === 'sent' && invoice.dueDate < today;
}

export function isInvoiceableTime(entry) {
  return entry.billable && !entry.invoiceId;
}

/** The buyer's current address, or the frozen one if the ticket now has another customer. May be empty. */
export function getBuyerEmail({ customer }, { buyer }) {
  return customer.id === buyer.customerId ? customer.email : buyer.email;
}

/** What an admin must set before `pricedLines` can be sent, or null. */
export function getBusinessSetupError(business, pricedLines) {
  const hasTime = pricedLines.some(line => line.timeEntryId);
  const missingSettings = [
    !business.name && 'business name',
    !business.abn && 'ABN',
    hasTime && !business.hourlyRateCents && 'hourly rate',
  ].filter(Boolean);

  if (missingSettings.length === 0) {
    return null;
  }
  const settingList = missingSettings
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
  return `An admin must first set the ${settingList} in Profile, under Business settings`;
}

export function assertBusinessSetUp(business, pricedLines) {
  const message = getBusinessSetupError(business, pricedLines);
  if (message) {
    throw new RuleError('business_details_required', message);
  }
}

export function listInvoiceAdjustments({ adjustmentNotes }, invoice) {
  return adjustmentNotes.filter(note => note.invoiceId === invoice.id);
}

/** Voiding an adjusted invoice would leave its adjustment notes in the accounts. */
export function canVoidInvoice(account, invoice) {
  return (
    invoice.status === 'sent' &&
    listInvoiceAdjustments(account, invoice).length === 0
  );
}

/**
 * The amounts of an adjustment note that changes the price before GST by the
 * signed `subtotalCents`. Its GST is the change in the whole invoice's GST, so
 * rounding never accumulates over several notes.
 */
export function calculateAdjustment(account, invoice, subtotalCents) {
  const currentSubtotalCents =
    invoice.subtotalCents +
    sumCents(listInvoiceAdjustments(account, invoice), 'subtotalCents');
  const gstCents =
    calculateGst(currentSubtotalCents + subtotalCents) -
    calculateGst(currentSubtotalCents);
  return { subtotalCents, gstCents, totalCents: subtotalCents + gstCents };
}

/** Why `adjustment` can't be issued for `invoice`, or null if it can. */
export function getAdjustmentError(invoice, adjustment) {
  if (!isLiveInvoice(invoice)) {
    return 'A draft or void invoice can’t be adjusted';
  }
  const currentTotalCents = invoice.totalCents + invoice.adjustedCents;
  const newTotalCents = currentTotalCents + adjustment.totalCents;
  if (newTotalCents < 0) {
    return `With GST, that is more than the invoice’s ${formatCents(currentTotalCents)}`;
  }
  return newTotalCents > MAX_AMOUNT_CENTS
    ? `An invoice can’t come to more than ${formatCents(MAX_AMOUNT_CENTS)}`
    : null;
}

/** Such an invoice has the status paid, although nobody paid it. */
export function isAdjustedToZero(invoice) {
  return invoice.status === 'paid' && invoice.paidCents === 0;
}
