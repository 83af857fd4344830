import {
  formatLongDate,
  listInvoiceTotalRows,
} from '@kelpie/rules/billing/documentText';
import { isAdjustedToZero } from '@kelpie/rules/billing/invoice';
import { renderDocumentPdf } from '../pdf/renderDocumentPdf.js';
import { buildPaymentInstructions } from './paymentInstructions.js';

const STAMPS = { draft: 'DRAFT', paid: 'PAID', void: 'VOID' };

function buildNote(invoice) {
  if (isAdjustedToZero(invoice)) {
    return {
      heading: 'Nothing to pay',
      text: 'The price has been adjusted to zero.',
    };
  }
  switch (invoice.status) {
    case 'paid':
      return { heading: 'Paid in full', text: 'Thank you for your payment.' };
    case 'void':
      return {
        heading: 'This invoice is void',
        text: 'There is nothing to pay.',
      };
    default:
      return { heading: 'How to pay', ...buildPaymentInstructions(invoice) };
  }
}

export function renderInvoicePdf(invoice) {
  return renderDocumentPdf({
    title: 'Tax Invoice',
    number: invoice.number ?? 'Preview',
    stamp: isAdjustedToZero(invoice) ? undefined : STAMPS[invoice.status],
    seller: invoice.seller,
    buyer: invoice.buyer,
    reference: invoice.reference,
    details: [
      ['Issue date', formatLongDate(invoice.issueDate)],
      ['Due date', formatLongDate(invoice.dueDate)],
    ],
    lines: invoice.lines,
    totalRows: listInvoiceTotalRows(invoice),
    notes: [buildNote(invoice)],
  });
}
