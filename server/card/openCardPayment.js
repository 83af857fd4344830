import {
  NO_PROCESSOR_MESSAGE,
  getCardPaymentError,
} from '@kelpie/rules/billing/cardPayment';
import { RuleError } from '@kelpie/rules/RuleError';
import { generateToken } from '../auth/tokens.js';
import {
  getRecord,
  getVisibleAccount,
} from '../billing/account/accountAccess.js';
import {
  findPayment,
  insertPayment,
  updatePayment,
} from '../billing/payments/paymentQueries.js';
import { errors } from '../errors.js';
import { writeToTicket } from '../tickets/writeToTicket.js';
import { findCardPayment, findLinkedInvoice } from './cardQueries.js';
import { failCardPayment } from './failCardPayment.js';
import { buildPaymentUrl, buildResultUrl } from './payLinks.js';
import { CURRENCY, getExpiresAt, getTimeoutReason } from './paymentTerms.js';

// A longer token makes a denser QR code.
const TOKEN_BYTE_COUNT = 16;

/** The id of the one pending payment of `invoice`, inserted if there is none. Its ticket must be locked. */
async function ensurePendingPayment(context, invoice, newPaymentId) {
  const { db, user, now, cardProcessor } = context;
  if (!cardProcessor) {
    throw new RuleError('no_card_processor', NO_PROCESSOR_MESSAGE, 409);
  }
  const errorMessage = getCardPaymentError(invoice);
  if (errorMessage) {
    throw new RuleError('not_payable_by_card', errorMessage, 409);
  }

  const pendingPayment = await findCardPayment(db, {
    ticketId: invoice.ticketId,
    invoiceId: invoice.id,
    status: 'pending',
  });
  if (pendingPayment) {
    const timeoutReason = getTimeoutReason(pendingPayment, now);
    if (!timeoutReason) {
      return pendingPayment.id;
    }
    await failCardPayment(db, pendingPayment, timeoutReason);
  }

  const payment = await insertPayment(db, {
    id: newPaymentId,
    ticketId: invoice.ticketId,
    invoiceId: invoice.id,
    method: 'card',
    amountCents: invoice.balanceCents,
    status: 'pending',
    payToken: generateToken(TOKEN_BYTE_COUNT),
    recordedBy: user?.id,
    createdAt: now,
  });
  return payment.id;
}

async function createHostedPayment(services, payment) {
  const { db, settings, logger, cardProcessor } = services;
  const invoice = await findLinkedInvoice(db, { id: payment.invoiceId });
  const fields = {
    reference: payment.id,
    amountCents: payment.amountCents,
    currency: CURRENCY,
    description: `${invoice.number} from ${invoice.seller.name}`,
    expiresAt: getExpiresAt(payment),
    returnUrl: buildResultUrl(settings, payment),
  };

  try {
    return await cardProcessor.create(fields, payment.id);
  } catch (error) {
    logger.error({ err: error }, 'Cannot create a hosted payment');
    throw errors.unavailable(
      'Card payments aren’t available right now. Try again shortly',
    );
  }
}

// `services.db` is the pool, so no connection is held while the processor is called.
async function ensureHostedPage(services, paymentId) {
  const payment = await findCardPayment(services.db, { id: paymentId });
  if (payment.processorRef || payment.status !== 'pending') {
    return;
  }
  const hostedPayment = await createHostedPayment(services, payment);

  await writeToTicket(services, payment.ticketId, async ({ db, settings }) => {
    const { processorRef } = await findPayment(db, paymentId);
    if (!processorRef) {
      await updatePayment(db, paymentId, {
        processorRef: hostedPayment.id,
        payUrl: buildPaymentUrl(settings, payment),
        pageUrl: hostedPayment.url,
        isPageOpen: true,
      });
    }
  });
}

/** Opens a user's card payment, by default for the oldest unpaid invoice. Resolves to the Payment. */
export async function openCardPayment(context, ticketId, { id, invoiceId }) {
  const { paymentId } = await context.runWrite(async writeContext => {
    const ticket = await getVisibleAccount(writeContext, ticketId);
    const invoice = invoiceId
      ? getRecord(ticket.invoices, invoiceId, 'invoice')
      : ticket.unpaidInvoices[0];
    return { paymentId: await ensurePendingPayment(writeContext, invoice, id) };
  });

  await ensureHostedPage(context, paymentId);
  return findPayment(context.db, paymentId);
}

/** Opens the card payment of a customer who pressed Pay now. Resolves to its whole row. */
export async function openLinkPayment(services, { id, ticketId }) {
  const paymentId = await writeToTicket(services, ticketId, async context =>
    ensurePendingPayment(context, await findLinkedInvoice(context.db, { id })),
  );

  await ensureHostedPage(services, paymentId);
  return findCardPayment(services.db, { id: paymentId });
}
