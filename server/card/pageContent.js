import {
  formatLongDate,
  listInvoiceTotalRows,
  formatTotalRows,
} from '@kelpie/rules/billing/documentText';
import { formatCents } from '@kelpie/rules/billing/money';
import { buildPaymentInstructions } from '../billing/invoices/paymentInstructions.js';
import { renderLink } from '../pages/pageLayout.js';

function buildUnpaidContent(invoice, isPayableByCard) {
  const balance = formatCents(invoice.balanceCents);
  const summary = {
    heading: `${balance} to pay`,
    paragraphs: [`Tax invoice ${invoice.number} for job ${invoice.reference}`],
    details: [
      ['Due date', formatLongDate(invoice.dueDate)],
      ...formatTotalRows(listInvoiceTotalRows(invoice)),
    ],
  };

  if (isPayableByCard) {
    return {
      ...summary,
      html: `<form method="post"><button>Pay ${balance} by card</button></form>`,
      footnotes: [
        'You enter your card on our card processor’s secure page. We never see its number.',
      ],
    };
  }
  const instructions = buildPaymentInstructions(invoice);
  return {
    ...summary,
    paragraphs: [...summary.paragraphs, instructions.text],
    details: [...summary.details, ...instructions.details],
  };
}

export function buildInvoiceContent(invoice, isPayableByCard) {
  switch (invoice.status) {
    case 'paid':
      return {
        isSuccess: true,
        heading: 'Paid in full',
        paragraphs: [
          `There is nothing to pay on ${invoice.number}. Thank you.`,
        ],
      };
    case 'void':
      return {
        heading: 'This invoice was cancelled',
        paragraphs: [`There is nothing to pay on ${invoice.number}.`],
      };
    default:
      return buildUnpaidContent(invoice, isPayableByCard);
  }
}

export function buildResultContent(payment, invoice, invoiceUrl) {
  switch (payment.status) {
    case 'succeeded':
      return {
        isSuccess: true,
        heading: 'Thank you',
        paragraphs: ['We have received your payment. You can close this page.'],
        details: [
          ['Paid by card', formatCents(payment.amountCents)],
          ['Invoice', invoice.number],
          ['Date', formatLongDate(payment.paidOn)],
        ],
      };
    case 'pending':
      return {
        heading: 'Waiting for confirmation',
        paragraphs: [
          'If you have just paid, don’t pay again. This page updates when your payment is confirmed.',
        ],
        html: renderLink('I haven’t paid yet', invoiceUrl),
      };
    default:
      return {
        heading: 'This payment link has closed',
        paragraphs: ['It expired, was cancelled or the amount has changed.'],
        html: renderLink('See what is owing', invoiceUrl),
      };
  }
}
