import {
  listPendingPayments,
  matchesInvoiceBalance,
} from '@kelpie/rules/billing/cardPayment';
import { updatePayment } from '../billing/payments/paymentQueries.js';
import { addJob } from '../jobs/addJob.js';

/**
 * Fails a pending payment on a locked ticket, and queues the closing of its
 * hosted page. If the customer pays first, the payment still succeeds.
 */
export async function failCardPayment(db, payment, failureReason) {
  await updatePayment(db, payment.id, { status: 'failed', failureReason });
  await addJob(db, 'reconcile_card_payment', { paymentId: payment.id });
}

/** Fails the pending payments of a settled `account` whose invoice's balance has changed. */
export async function failOutdatedCardPayments(db, account) {
  for (const payment of listPendingPayments(account)) {
    if (!matchesInvoiceBalance(account, payment)) {
      await failCardPayment(db, payment, 'balance_changed');
    }
  }
}
