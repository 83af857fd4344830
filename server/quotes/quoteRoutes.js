import {
  assertQuoteChangeable,
  quoteAnswerSchema,
  quoteInvoiceSchema,
  quoteSchema,
} from '@kelpie/rules/billing/quote';
import { idParamsSchema, idSchema } from '@kelpie/rules/fields';
import {
  getRecord,
  getVisibleAccount,
} from '../billing/account/accountAccess.js';
import { sendPdf } from '../billing/pdf/sendPdf.js';
import { withdrawDocumentMail } from '../messages/messageQueries.js';
import { answerQuote } from './answerQuote.js';
import { invoiceQuote } from './invoiceQuote.js';
import { queueQuoteMail, renderQuotePdf } from './quoteDocuments.js';
import { updateQuote } from './quoteQueries.js';
import { sendQuote } from './sendQuote.js';

const quoteParamsSchema = idParamsSchema.extend({ quoteId: idSchema });

async function getVisibleQuote(context) {
  const { id, quoteId } = context.params;
  const ticket = await getVisibleAccount(context, id);
  return { ticket, quote: getRecord(ticket.quotes, quoteId, 'quote') };
}

export const quoteRoutes = [
  {
    method: 'POST',
    url: '/tickets/:id/quotes',
    summary: 'Issue a quote and email it',
    access: 'user',
    requestsPerMinute: 120,
    schema: { params: idParamsSchema, body: quoteSchema },
    async handler(context) {
      const ticket = await getVisibleAccount(context, context.params.id);
      return sendQuote(context, ticket, context.body);
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/quotes/:quoteId/email',
    summary: 'Email a quote again',
    access: 'user',
    requestsPerMinute: 120,
    schema: { params: quoteParamsSchema },
    async handler(context) {
      const { ticket, quote } = await getVisibleQuote(context);
      assertQuoteChangeable(quote);
      return queueQuoteMail(context, ticket, quote);
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/quotes/:quoteId/answer',
    summary: 'Record an answer that the customer gave to staff',
    access: 'user',
    schema: { params: quoteParamsSchema, body: quoteAnswerSchema },
    async handler(context) {
      const { ticket, quote } = await getVisibleQuote(context);
      assertQuoteChangeable(quote);
      return answerQuote(context, ticket, quote, context.body);
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/quotes/:quoteId/withdraw',
    summary: 'Withdraw a quote that is not invoiced',
    access: 'user',
    schema: { params: quoteParamsSchema },
    async handler(context) {
      const { quote } = await getVisibleQuote(context);
      assertQuoteChangeable(quote);
      await withdrawDocumentMail(context.db, quote, 'The quote was withdrawn.');
      return updateQuote(context.db, quote.id, { status: 'withdrawn' });
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/quotes/:quoteId/invoice',
    summary: 'Issue the invoice of an accepted quote and email it',
    access: 'user',
    requestsPerMinute: 120,
    schema: { params: quoteParamsSchema, body: quoteInvoiceSchema },
    async handler(context) {
      const { ticket, quote } = await getVisibleQuote(context);
      return invoiceQuote(context, ticket, quote, context.body?.extraIds);
    },
  },
  {
    method: 'GET',
    url: '/tickets/:id/quotes/:quoteId/pdf',
    summary: 'Download a quote',
    access: 'user',
    requestsPerMinute: 120,
    schema: { params: quoteParamsSchema },
    async handler(context) {
      const { quote } = await getVisibleQuote(context);
      return sendPdf(context.reply, await renderQuotePdf(context, quote));
    },
  },
];
