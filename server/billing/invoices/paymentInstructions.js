import { formatBsb } from '@kelpie/rules/business/businessText';

function listBankDetails({ seller, number }) {
  if (!seller.bankBsb || !seller.bankAccountNumber) {
    return [];
  }
  return [
    ['Account name', seller.bankAccountName || seller.name],
    ['BSB', formatBsb(seller.bankBsb)],
    ['Account number', seller.bankAccountNumber],
    ['Payment reference', number ?? 'The invoice number'],
  ];
}

function describeMethods({ seller, payUrl }, hasBankAccount) {
  if (payUrl) {
    return hasBankAccount
      ? 'You can pay by card with the link below, or by bank transfer to the account below.'
      : 'You can pay by card with the link below.';
  }
  if (hasBankAccount) {
    return 'You can pay by bank transfer to the account below.';
  }
  return seller.phone
    ? `To pay, call us on ${seller.phone}.`
    : 'To pay, please contact us.';
}

/**
 * How to pay an invoice, as `{ text, url, details: [[label, value]] }`, for its
 * email and its PDF. `invoice.payUrl` comes from `addPayUrl`.
 */
export function buildPaymentInstructions(invoice) {
  const details = listBankDetails(invoice);
  const text = describeMethods(invoice, details.length > 0);
  return { text, url: invoice.payUrl, details };
}
