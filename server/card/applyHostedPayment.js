import { formatCents } from '@kelpie/rules/billing/money';
import { settleTicket } from '../billing/account/settleTicket.js';
import { updatePayment } from '../billing/payments/paymentQueries.js';
import { queueAutomaticReceipt } from '../billing/payments/receiptMail.js';
import { getBusinessDate } from '../business/businessDate.js';
import { findCardPayment } from './cardQueries.js';
import { notifyCardProblem } from './notifyCardProblem.js';
import { CURRENCY } from './paymentTerms.js';

function isSameCharge(payment, hostedPayment) {
  return (
    hostedPayment.reference === payment.id &&
    hostedPayment.amountCents === payment.amountCents &&
    hostedPayment.currency === CURRENCY
  );
}

// The money was really taken, so this also applies to a failed payment.
async function recordSuccess(context, payment) {
  const paidPayment = await updatePayment(context.db, payment.id, {
    status: 'succeeded',
    paidOn: await getBusinessDate(context),
    isPageOpen: false,
    declined: false,
    failureReason: null,
  });
  const ticket = await settleTicket(context, payment.ticketId);
  await queueAutomaticReceipt(context, ticket, paidPayment);
}

async function reportMismatch(context, ticket, payment) {
  await updatePayment(context.db, payment.id, { isPageOpen: false });
  await notifyCardProblem(context, ticket, {
    title: `Check a card payment on #${ticket.number}`,
    body: `The processor’s payment ${payment.processorRef} doesn’t match the ${formatCents(payment.amountCents)} that was asked for, so it wasn’t recorded.`,
  });
}

/** Brings a payment on a locked ticket into line with what the processor reports. */
export async function applyHostedPayment(
  context,
  ticket,
  paymentId,
  hostedPayment,
) {
  const { db } = context;
  const { status, declined } = hostedPayment;
  const payment = await findCardPayment(db, { id: paymentId });
  if (payment.status === 'succeeded') {
    return;
  }
  if (status === 'paid' && isSameCharge(payment, hostedPayment)) {
    await recordSuccess(context, payment);
    return;
  }
  if (!payment.isPageOpen) {
    return;
  }

  if (status === 'paid') {
    await reportMismatch(context, ticket, payment);
  } else if (status === 'closed') {
    await updatePayment(db, paymentId, {
      status: 'failed',
      failureReason: payment.failureReason ?? 'expired',
      isPageOpen: false,
    });
  } else if (declined !== payment.declined) {
    await updatePayment(db, paymentId, { declined });
  }
}
