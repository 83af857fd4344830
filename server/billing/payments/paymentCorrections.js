import { formatCents } from '@kelpie/rules/billing/money';
import {
  PAYMENT_METHOD_LABELS,
  getRefundError,
  getReversalError,
} from '@kelpie/rules/billing/payment';
import { RuleError } from '@kelpie/rules/RuleError';
import { recordAuditEvent } from '../../audit/auditQueries.js';
import { getBusinessDate } from '../../business/businessDate.js';
import { addJob } from '../../jobs/addJob.js';
import { withdrawDocumentMail } from '../../messages/messageQueries.js';
import { changeHeldCash } from '../../reports/cash/heldCash.js';
import { settleTicket } from '../account/settleTicket.js';
import { insertRefund, updatePayment } from './paymentQueries.js';

function describePayment(ticket, { method, amountCents }) {
  return `a payment of ${formatCents(amountCents)} (${PAYMENT_METHOD_LABELS[method]}) on #${ticket.number}`;
}

/** Marks a mistyped payment as never received. The row stays. */
export async function reversePayment(context, ticket, payment, reason) {
  const { db, user, now } = context;
  const error = getReversalError(user, ticket, payment);
  if (error) {
    throw error;
  }

  const reversedPayment = await updatePayment(db, payment.id, {
    reversedAt: now,
    reversedBy: user.id,
    reversalReason: reason,
  });
  await changeHeldCash(context, payment, {
    kind: 'reversal',
    amountCents: -payment.amountCents,
  });
  await withdrawDocumentMail(db, payment, 'The payment was reversed.');
  await settleTicket(context, ticket.id);
  await recordAuditEvent(
    context,
    'money',
    `Reversed ${describePayment(ticket, payment)}: ${reason}`,
  );
  return reversedPayment;
}

/** Records money returned to the customer. A card refund is pending until the processor confirms it. */
export async function refundPayment(context, ticket, payment, input) {
  const { db, user, now } = context;
  const { fromHeldCash, ...fields } = input;
  const errorMessage = getRefundError(ticket, payment, input.amountCents);
  if (errorMessage) {
    throw new RuleError('invalid_refund', errorMessage);
  }

  const refund = await insertRefund(db, {
    ...fields,
    ticketId: ticket.id,
    paymentId: payment.id,
    status: payment.method === 'card' ? 'pending' : 'succeeded',
    refundedOn: await getBusinessDate(context),
    recordedBy: user.id,
    createdAt: now,
  });
  if (fromHeldCash) {
    await changeHeldCash(context, payment, {
      kind: 'refund',
      amountCents: -refund.amountCents,
    });
  }
  if (refund.status === 'pending') {
    await addJob(db, 'send_card_refund', { refundId: refund.id });
  }
  await settleTicket(context, ticket.id);
  await recordAuditEvent(
    context,
    'money',
    `Refunded ${formatCents(refund.amountCents)} of ${describePayment(ticket, payment)}: ${refund.reason}`,
  );
  return refund;
}
