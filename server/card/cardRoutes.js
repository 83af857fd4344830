import { RuleError } from '@kelpie/rules/RuleError';
import { getVisiblePayment } from '../billing/account/accountAccess.js';
import { findPayment } from '../billing/payments/paymentQueries.js';
import { paymentParamsSchema } from '../billing/payments/paymentRoutes.js';
import { errors } from '../errors.js';
import { findCardPayment } from './cardQueries.js';
import { failCardPayment } from './failCardPayment.js';
import { reconcilePayment } from './reconcilePayment.js';

async function cancelPayment(context) {
  await context.runWrite(async writeContext => {
    const { payment } = await getVisiblePayment(writeContext);
    if (payment.status === 'pending') {
      await failCardPayment(writeContext.db, payment, 'cancelled');
    }
  });

  // The user must learn at once if the customer paid first.
  const { paymentId } = context.params;
  await reconcilePayment(context, { paymentId });
  return findPayment(context.db, paymentId);
}

// Events repeat and arrive out of order, so one only prompts a read of the payment.
async function receiveEvent(context) {
  const { db, cardProcessor, body = '', request } = context;
  if (!cardProcessor) {
    throw errors.notFound('page');
  }
  const event = cardProcessor.verifyWebhook(body, request.headers);
  if (!event) {
    throw new RuleError(
      'invalid_signature',
      'The event’s signature is wrong or too old',
      401,
    );
  }

  const { processorRef } = event;
  const payment = processorRef && (await findCardPayment(db, { processorRef }));
  if (
    payment &&
    !(await reconcilePayment(context, { paymentId: payment.id }))
  ) {
    throw errors.unavailable();
  }
  return {};
}

export const cardRoutes = [
  {
    method: 'GET',
    url: '/card-processor',
    summary: 'Tell whether a card processor is set',
    access: 'user',
    handler: ({ cardProcessor }) => ({ isConfigured: Boolean(cardProcessor) }),
  },
  {
    method: 'POST',
    url: '/tickets/:id/payments/:paymentId/cancel',
    summary: 'Cancel a pending card payment, unless it has been paid',
    access: 'user',
    managesTransaction: true,
    requestsPerMinute: 120,
    schema: { params: paymentParamsSchema },
    handler: cancelPayment,
  },
  {
    method: 'POST',
    url: '/webhooks/card',
    summary: 'Receive an event that is signed with CARD_WEBHOOK_SECRET',
    access: 'public',
    hasRawBody: true,
    handler: receiveEvent,
  },
];
