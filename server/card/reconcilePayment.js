import { writeToTicket } from '../tickets/writeToTicket.js';
import { applyHostedPayment } from './applyHostedPayment.js';
import { findCardPayment } from './cardQueries.js';

async function fetchHostedPayment({ cardProcessor, logger }, payment) {
  const shouldClosePage = payment.status === 'failed' && payment.isPageOpen;
  try {
    return await (shouldClosePage
      ? cardProcessor.cancel(payment.processorRef)
      : cardProcessor.get(payment.processorRef));
  } catch (error) {
    logger.warn(
      { err: error, paymentId: payment.id },
      'Cannot read a hosted payment',
    );
    return null;
  }
}

/**
 * Records the processor's state of a payment, after closing its hosted page if
 * the payment has failed. Resolves to false if the processor gave no answer, in
 * which case the sweep tries again. `services.db` must be the pool.
 */
export async function reconcilePayment(services, { paymentId }) {
  const payment = await findCardPayment(services.db, { id: paymentId });
  if (!payment.processorRef || payment.status === 'succeeded') {
    return true;
  }
  const hostedPayment =
    services.cardProcessor && (await fetchHostedPayment(services, payment));
  if (!hostedPayment) {
    return false;
  }

  await writeToTicket(services, payment.ticketId, (context, ticket) =>
    applyHostedPayment(context, ticket, paymentId, hostedPayment),
  );
  return true;
}
