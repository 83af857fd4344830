import { formatCents } from '@kelpie/rules/billing/money';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { settleTicket } from '../billing/account/settleTicket.js';
import { findPayment } from '../billing/payments/paymentQueries.js';
import { writeToTicket } from '../tickets/writeToTicket.js';
import { findPendingRefund, updateRefund } from './cardQueries.js';
import { notifyCardProblem } from './notifyCardProblem.js';

// Only a refusal fails a refund: after any other error the money may have moved.
async function requestRefund({ db, cardProcessor, logger }, refund) {
  const { id, paymentId, amountCents } = refund;
  const { processorRef } = await findPayment(db, paymentId);
  try {
    return await cardProcessor.refund(processorRef, amountCents, id);
  } catch (error) {
    logger.warn({ err: error, refundId: id }, 'Cannot send a card refund');
    return { id: null, status: error.isRefusal ? 'failed' : 'pending' };
  }
}

async function reportFailure(context, ticket, refund) {
  const title = `A card refund of ${formatCents(refund.amountCents)} on #${ticket.number} failed`;
  await recordAuditEvent(context, 'money', title);
  await notifyCardProblem(context, ticket, {
    title,
    body: 'The card processor refused it, so the customer hasn’t been refunded.',
  });
}

/** Sends a pending refund to the processor. The sweep repeats this until it succeeds or fails. */
export async function sendCardRefund(services, { refundId }) {
  const refund = await findPendingRefund(services.db, refundId);
  if (!refund || !services.cardProcessor) {
    return;
  }
  const { id: processorRef, status } = await requestRefund(services, refund);
  if (status === 'pending') {
    return;
  }

  await writeToTicket(services, refund.ticketId, async (context, ticket) => {
    // The job and the sweep can send the same refund at once.
    if (!(await findPendingRefund(context.db, refundId))) {
      return;
    }
    await updateRefund(context.db, refundId, { status, processorRef });
    await settleTicket(context, ticket.id);
    if (status === 'failed') {
      await reportFailure(context, ticket, refund);
    }
  });
}
