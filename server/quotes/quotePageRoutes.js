import { getQuoteState, quoteAnswerSchema } from '@kelpie/rules/billing/quote';
import { z } from 'zod';
import { sendPdf } from '../billing/pdf/sendPdf.js';
import { getBusinessDate } from '../business/businessDate.js';
import { errors } from '../errors.js';
import { definePageRoute, sendPage } from '../pages/pageRoute.js';
import { findTicket } from '../tickets/ticketQueries.js';
import { answerQuote } from './answerQuote.js';
import { renderQuotePdf } from './quoteDocuments.js';
import { buildQuotePage } from './quotePage.js';
import { findQuoteByToken } from './quoteQueries.js';

const tokenParamsSchema = z.object({ token: z.base64url().max(64) });

async function getLinkedQuote({ db, params }) {
  const quote = await findQuoteByToken(db, params.token);
  if (!quote) {
    throw errors.notFound('quote');
  }
  return quote;
}

/** Only the first answer to an unexpired quote is saved. */
async function saveCustomerAnswer(context) {
  const { ticketId } = await getLinkedQuote(context);
  const ticket = await findTicket(context.db, ticketId);
  // The quote may have changed while this waited for the ticket's lock.
  const quote = await getLinkedQuote(context);

  if (getQuoteState(quote, await getBusinessDate(context)) === 'sent') {
    await answerQuote(context, ticket, quote, context.body);
  }
}

// Mail scanners open every link, so only the form's POST changes anything.
export const quotePageRoutes = [
  {
    method: 'GET',
    url: '/quote/:token',
    summary: 'Show a quote to its customer',
    schema: { params: tokenParamsSchema },
    async handler(context) {
      const quote = await getLinkedQuote(context);
      const today = await getBusinessDate(context);
      return sendPage(
        context,
        buildQuotePage(quote, context.params.token, today),
      );
    },
  },
  {
    method: 'POST',
    url: '/quote/:token',
    summary: 'Accept or decline a quote as its customer',
    schema: { params: tokenParamsSchema, body: quoteAnswerSchema },
    async handler(context) {
      await context.db
        .transaction()
        .execute(db => saveCustomerAnswer({ ...context, db }));
      return context.reply.redirect(context.params.token, 303);
    },
  },
  {
    method: 'GET',
    url: '/quote/:token/pdf',
    summary: 'Download a quote as its customer',
    requestsPerMinute: 60,
    schema: { params: tokenParamsSchema },
    async handler(context) {
      const quote = await getLinkedQuote(context);
      return sendPdf(context.reply, await renderQuotePdf(context, quote));
    },
  },
].map(definePageRoute);
