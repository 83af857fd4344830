import { writeToTicket } from '../tickets/writeToTicket.js';
import {
  findCardPayment,
  listPendingRefunds,
  listUnsettledPayments,
} from './cardQueries.js';
import { failCardPayment } from './failCardPayment.js';
import { getTimeoutReason } from './paymentTerms.js';
import { reconcilePayment } from './reconcilePayment.js';
import { sendCardRefund } from './sendCardRefund.js';

async function failTimedOutPayment({ db, now }, id) {
  const payment = await findCardPayment(db, { id, status: 'pending' });
  const timeoutReason = payment && getTimeoutReason(payment, now);
  if (timeoutReason) {
    await failCardPayment(db, payment, timeoutReason);
  }
}

async function sweepPayment(services, { id, ticketId }) {
  await reconcilePayment(services, { paymentId: id });
  await writeToTicket(services, ticketId, context =>
    failTimedOutPayment(context, id),
  );
}

/**
 * Recovers from lost events and processor outages. The calls are concurrent, so
 * an unresponsive processor holds a job worker for one timeout only.
 */
export async function sweepCardPayments(services) {
  const payments = await listUnsettledPayments(services.db);
  const refunds = await listPendingRefunds(services.db);

  await Promise.all([
    ...payments.map(payment => sweepPayment(services, payment)),
    ...refunds.map(({ id }) => sendCardRefund(services, { refundId: id })),
  ]);
}
