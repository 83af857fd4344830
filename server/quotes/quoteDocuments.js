import {
  formatLongDate,
  listTotalRows,
  formatTotalRows,
} from '@kelpie/rules/billing/documentText';
import { getBuyerEmail } from '@kelpie/rules/billing/invoice';
import { queueBillingMail } from '../billing/billingMail.js';
import { renderDocumentPdf } from '../billing/pdf/renderDocumentPdf.js';
import { getQuoteToken } from './quoteQueries.js';

const STAMPS = {
  accepted: 'ACCEPTED',
  declined: 'DECLINED',
  withdrawn: 'WITHDRAWN',
};

async function getQuoteUrl({ db, settings }, quote) {
  return `${settings.publicUrl}/quote/${await getQuoteToken(db, quote.id)}`;
}

export async function renderQuotePdf(context, quote) {
  const answerNote = {
    heading: 'How to accept',
    text: 'Accept or decline this quote with the link below. It is not a tax invoice, and there is nothing to pay yet.',
    url: await getQuoteUrl(context, quote),
  };
  return renderDocumentPdf({
    title: 'Quote',
    number: quote.number,
    stamp: STAMPS[quote.status],
    seller: quote.seller,
    buyer: quote.buyer,
    reference: quote.reference,
    details: [
      ['Issue date', formatLongDate(quote.issueDate)],
      ['Valid until', formatLongDate(quote.expiryDate)],
    ],
    lines: quote.lines,
    totalRows: listTotalRows(quote),
    notes: quote.status === 'sent' ? [answerNote] : [],
  });
}

/** Queues the quote's email with its PDF, and resolves to the Message. */
export async function queueQuoteMail(context, ticket, quote) {
  return queueBillingMail(context, ticket, {
    kind: 'quote',
    documentId: quote.id,
    address: getBuyerEmail(ticket, quote),
    subject: `Quote ${quote.number} from ${quote.seller.name}`,
    content: {
      heading: `Quote ${quote.number}`,
      paragraphs: [`Our quote for job ${quote.reference} is attached.`],
      details: [
        ...formatTotalRows(listTotalRows(quote)),
        ['Valid until', formatLongDate(quote.expiryDate)],
      ],
      button: {
        label: quote.status === 'sent' ? 'Accept or decline' : 'View quote',
        url: await getQuoteUrl(context, quote),
      },
    },
    files: [await renderQuotePdf(context, quote)],
  });
}
