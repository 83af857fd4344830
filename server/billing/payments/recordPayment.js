import { addDays } from '@kelpie/rules/dates/businessTime';
import { RuleError } from '@kelpie/rules/RuleError';
import { getBusinessDate } from '../../business/businessDate.js';
import { errors } from '../../errors.js';
import { changeHeldCash } from '../../reports/cash/heldCash.js';
import { settleTicket } from '../account/settleTicket.js';
import { isInvoiceOnTicket } from '../invoices/invoiceQueries.js';
import { insertPayment } from './paymentQueries.js';
import { queueAutomaticReceipt } from './receiptMail.js';

const MAX_CASH_AGE_DAYS = 30;

function getPaymentDate({ method, paidOn }, today) {
  // The date of cash comes from the phone's clock. A wrong one must neither get
  // the money refused nor put it in a period that nobody will export again.
  if (method === 'cash') {
    const earliestDate = addDays(today, -MAX_CASH_AGE_DAYS);
    return earliestDate <= paidOn && paidOn <= today ? paidOn : today;
  }
  if (paidOn > today) {
    throw new RuleError(
      'future_payment',
      'The payment date can’t be in the future',
    );
  }
  return paidOn ?? today;
}

/**
 * Records cash, a bank transfer or EFTPOS on a locked ticket. The money was
 * really taken, so it is accepted whatever the state of its invoice.
 */
export async function recordPayment(context, ticketId, input) {
  const { db, user, now } = context;
  const { emailReceipt, ...fields } = input;
  if (
    input.invoiceId &&
    !(await isInvoiceOnTicket(db, input.invoiceId, ticketId))
  ) {
    throw errors.notFound('invoice');
  }

  const payment = await insertPayment(db, {
    ...fields,
    ticketId,
    status: 'succeeded',
    paidOn: getPaymentDate(input, await getBusinessDate(context)),
    recordedBy: user.id,
    createdAt: now,
  });
  await changeHeldCash(context, payment, {
    kind: 'payment',
    amountCents: payment.amountCents,
  });

  const ticket = await settleTicket(context, ticketId);
  if (emailReceipt) {
    await queueAutomaticReceipt(context, ticket, payment);
  }
  return payment;
}
