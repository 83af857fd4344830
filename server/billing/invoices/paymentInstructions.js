import { formatBsb } from '@kelpie/rules/businessText';

/** How to pay an invoice, as `{ text, details: [[label, value]] }`, for its email and its PDF. */
export function buildPaymentInstructions({ seller, number }) {
  if (!seller.bankBsb || !seller.bankAccountNumber) {
    return {
      text: seller.phone
        ? `To pay, call us on ${seller.phone}.`
        : 'To pay, please contact us.',
      details: [],
    };
  }
  return {
    text: 'You can pay by bank transfer to the account below.',
    details: [
      ['Account name', seller.bankAccountName || seller.name],
      ['BSB', formatBsb(seller.bankBsb)],
      ['Account number', seller.bankAccountNumber],
      ['Payment reference', number ?? 'The invoice number'],
    ],
  };
}
