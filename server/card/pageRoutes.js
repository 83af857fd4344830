import { errors } from '../errors.js';
import { getHelmetOptions } from '../http/securityHeaders.js';
import { definePageRoute, sendPage } from '../pages/pageRoute.js';
import { findCardPayment, findLinkedInvoice } from './cardQueries.js';
import { openLinkPayment } from './openCardPayment.js';
import { buildInvoiceContent, buildResultContent } from './pageContent.js';
import {
  buildInvoiceUrl,
  buildResultUrl,
  canPayByCard,
  tokenParamsSchema,
} from './payLinks.js';
import { reconcilePayment } from './reconcilePayment.js';

const SEE_OTHER = 303;
const RESULT_REFRESH_SECONDS = 5;

// Browsers also apply form-action to the redirect that follows a form's POST.
const INVOICE_PAGE_DIRECTIVES = { formAction: ["'self'", 'https:'] };

async function getByToken({ db, params }, findRecord) {
  const record = await findRecord(db, { payToken: params.token });
  if (!record) {
    throw errors.notFound('page');
  }
  return record;
}

function redirectToPayment({ reply, settings }, payment) {
  const isPayable = payment.status === 'pending' && payment.isPageOpen;
  return reply.redirect(
    isPayable ? payment.pageUrl : buildResultUrl(settings, payment),
    SEE_OTHER,
  );
}

async function followShortLink(context) {
  return redirectToPayment(context, await getByToken(context, findCardPayment));
}

async function showResult(context) {
  const { db, reply, settings } = context;
  const { id, invoiceId, isPageOpen } = await getByToken(
    context,
    findCardPayment,
  );
  // The customer often arrives before the processor's event does.
  if (isPageOpen) {
    await reconcilePayment(context, { paymentId: id });
  }

  const payment = await findCardPayment(db, { id });
  const invoice = await findLinkedInvoice(db, { id: invoiceId });
  if (payment.status === 'pending') {
    reply.header('refresh', RESULT_REFRESH_SECONDS);
  }
  const invoiceUrl = buildInvoiceUrl(settings, invoice);
  return sendPage(context, buildResultContent(payment, invoice, invoiceUrl));
}

// Mail scanners follow links, so this opens no payment.
async function showInvoice(context) {
  const invoice = await getByToken(context, findLinkedInvoice);
  const isPayableByCard = canPayByCard(context, invoice);
  return sendPage(context, buildInvoiceContent(invoice, isPayableByCard));
}

async function payInvoice(context) {
  const { reply, settings } = context;
  const invoice = await getByToken(context, findLinkedInvoice);
  return canPayByCard(context, invoice)
    ? redirectToPayment(context, await openLinkPayment(context, invoice))
    : reply.redirect(buildInvoiceUrl(settings, invoice), SEE_OTHER);
}

export const pageRoutes = [
  {
    method: 'GET',
    url: '/pay/:token',
    summary: 'Redirect a customer to a payment’s hosted page',
    handler: followShortLink,
  },
  {
    method: 'GET',
    url: '/pay/:token/result',
    summary: 'Show a customer the result of a card payment',
    requestsPerMinute: 120,
    handler: showResult,
  },
  {
    method: 'GET',
    url: '/pay/invoice/:token',
    summary: 'Show a customer what is owing on an invoice',
    fastifyOptions: { helmet: getHelmetOptions(INVOICE_PAGE_DIRECTIVES) },
    handler: showInvoice,
  },
  {
    method: 'POST',
    url: '/pay/invoice/:token',
    summary: 'Open a card payment for an invoice, and redirect to it',
    requestsPerMinute: 120,
    handler: payInvoice,
  },
].map(route =>
  definePageRoute({ ...route, schema: { params: tokenParamsSchema } }),
);
