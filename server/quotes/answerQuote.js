import { getStatusAfterInboundMessage } from '@kelpie/rules/tickets/ticketStatus';
import { notifyQuoteAnswer } from '../notifications/ticketNotifications.js';
import { updateTicket } from '../tickets/updateTicket.js';
import { updateQuote } from './quoteQueries.js';

// An acceptance is new work, so it also reopens a finished ticket. A refusal only ends the wait.
function getStatusAfterAnswer(ticket, quote) {
  return quote.status === 'accepted' || ticket.status === 'awaiting_customer'
    ? getStatusAfterInboundMessage(ticket.status)
    : ticket.status;
}

/** Saves an answer on a locked ticket. Without `context.user`, it came from the customer's link. */
export async function answerQuote(context, ticket, quote, { status, comment }) {
  if (quote.status === status) {
    return quote;
  }
  const { db, user, now } = context;
  const answeredQuote = await updateQuote(db, quote.id, {
    status,
    answeredAt: now,
    answeredBy: user?.id ?? null,
    answerComment: comment,
  });

  await updateTicket({ ...context, user: undefined }, ticket, {
    status: getStatusAfterAnswer(ticket, answeredQuote),
    lastActivityAt: now,
  });
  await notifyQuoteAnswer(context, ticket, answeredQuote);
  return answeredQuote;
}
