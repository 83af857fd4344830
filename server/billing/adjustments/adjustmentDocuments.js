import {
  formatLongDate,
  listAdjustmentRows,
  formatTotalRows,
} from '@kelpie/rules/billing/documentText';
import { getBuyerEmail } from '@kelpie/rules/billing/invoice';
import { priceLine } from '@kelpie/rules/billing/lineItems';
import { formatCents } from '@kelpie/rules/billing/money';
import { queueBillingMail } from '../billingMail.js';
import { renderDocumentPdf } from '../pdf/renderDocumentPdf.js';

function describeChange(invoice, note) {
  const direction = note.totalCents < 0 ? 'reduced' : 'increased';
  return `Tax invoice ${invoice.number} is ${direction} by ${formatCents(Math.abs(note.totalCents))}, including GST.`;
}

export function renderAdjustmentPdf(invoice, note) {
  return renderDocumentPdf({
    title: 'Adjustment Note',
    number: note.number,
    seller: invoice.seller,
    buyer: invoice.buyer,
    reference: invoice.reference,
    details: [
      ['Issue date', formatLongDate(note.issueDate)],
      ['Tax invoice', invoice.number],
      ['Invoice date', formatLongDate(invoice.issueDate)],
    ],
    lines: [
      priceLine({
        description: `Reason: ${note.reason}`,
        qty: 1,
        unitCents: note.subtotalCents,
      }),
    ],
    totalRows: listAdjustmentRows(note),
    notes: [
      { heading: 'What has changed', text: describeChange(invoice, note) },
    ],
  });
}

export async function queueAdjustmentMail(context, ticket, invoice, note) {
  return queueBillingMail(context, ticket, {
    kind: 'adjustment',
    documentId: note.id,
    address: getBuyerEmail(ticket, invoice),
    subject: `Adjustment note ${note.number} from ${invoice.seller.name}`,
    content: {
      heading: `Adjustment note ${note.number}`,
      paragraphs: [describeChange(invoice, note), `Reason: ${note.reason}`],
      details: formatTotalRows([
        ...listAdjustmentRows(note),
        { label: 'Balance due', cents: invoice.balanceCents },
      ]),
    },
    files: [await renderAdjustmentPdf(invoice, note)],
  });
}
