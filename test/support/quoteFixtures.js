import { buildLine } from './billingFixtures.js';

export function getQuotePath(quote) {
  return `/tickets/${quote.ticketId}/quotes/${quote.id}`;
}

/** By default, a quote that totals $990. */
export function sendQuote(user, ticket, fields) {
  return user.post(`/tickets/${ticket.id}/quotes`, {
    lines: [buildLine(900_00)],
    ...fields,
  });
}

export async function createAcceptedQuote(user, ticket) {
  const quote = await sendQuote(user, ticket);
  return user.post(`${getQuotePath(quote)}/answer`, { status: 'accepted' });
}

export function invoiceQuote(user, quote, body) {
  return user.post(`${getQuotePath(quote)}/invoice`, body);
}

/** The token of the link in the quote's email. */
export async function getQuoteToken(user, quote) {
  const { messages } = await user.get(`/tickets/${quote.ticketId}`);
  const { bodyHtml } = messages.find(
    ({ documentId }) => documentId === quote.id,
  );
  return /\/quote\/([\w-]+)/.exec(bodyHtml)[1];
}
