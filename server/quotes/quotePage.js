import {
  formatLongDate,
  listTotalRows,
  formatTotalRows,
} from '@kelpie/rules/billing/documentText';
import { formatCents } from '@kelpie/rules/billing/money';
import { MAX_COMMENT_LENGTH, getQuoteState } from '@kelpie/rules/billing/quote';
import { renderLink } from '../pages/pageLayout.js';

const ANSWER_FORM_HTML = `<form method="post">
<label>Message (optional)<textarea name="comment" rows="2" maxlength="${MAX_COMMENT_LENGTH}"></textarea></label>
<button name="status" value="accepted">Accept quote</button>
<button name="status" value="declined" class="secondary">Decline</button>
</form>`;

function describeState(quote, state) {
  const expiryDate = formatLongDate(quote.expiryDate);
  switch (state) {
    case 'sent':
      return {
        heading: 'Your quote',
        text: `It is valid until ${expiryDate}.`,
      };
    case 'expired':
      return {
        heading: 'This quote has expired',
        text: `It was valid until ${expiryDate}. Contact us for a new one.`,
      };
    case 'withdrawn':
      return {
        heading: 'This quote was withdrawn',
        text: 'Check your email for a newer one, or contact us.',
      };
    case 'declined':
      return {
        heading: 'Quote declined',
        text: 'Thanks for letting us know. Contact us if you change your mind.',
      };
    case 'accepted':
      return {
        heading: 'Quote accepted',
        text: 'Thank you. We’ll be in touch to arrange the work.',
      };
    default:
      return {
        heading: 'Quote accepted',
        text: 'This work has been invoiced.',
      };
  }
}

function toLineDetail({ description, qty, unitCents, amountCents }) {
  const label =
    qty === 1
      ? description
      : `${description} (${qty} × ${formatCents(unitCents)})`;
  return [label, formatCents(amountCents)];
}

/** The `sendPage` content of the customer's page, at `/quote/<token>`. */
export function buildQuotePage(quote, token, today) {
  const state = getQuoteState(quote, today);
  const { heading, text } = describeState(quote, state);
  const pdfLinkHtml = renderLink('Download PDF', `${token}/pdf`);

  return {
    isSuccess: quote.status === 'accepted',
    heading,
    paragraphs: [`${quote.number}, for job ${quote.reference}`, text],
    details: [
      ...quote.lines.map(toLineDetail),
      ...formatTotalRows(listTotalRows(quote)),
    ],
    html: state === 'sent' ? ANSWER_FORM_HTML + pdfLinkHtml : pdfLinkHtml,
  };
}
