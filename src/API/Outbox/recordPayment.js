import { settleAccount } from '@kelpie/rules/billing/account';
import { formatCents } from '@kelpie/rules/billing/money';
import { PAYMENT_METHOD_LABELS } from '@kelpie/rules/billing/payment';
import { getStatusAfterSettlement } from '@kelpie/rules/tickets/ticketStatus';
import { createRecordOperation } from './recordOperation';

const addPayment = createRecordOperation({
  section: 'payments',
  path: 'payments',
  getLocalFields: ({ state, body }, user) => ({
    status: state === 'failed' ? 'failed' : 'succeeded',
    changeCents:
      body.method === 'cash' ? body.receivedCents - body.amountCents : null,
    recordedBy: user.id,
  }),
});

function settleTicket(ticket) {
  const { invoices, allocations } = settleAccount(ticket);
  const status = getStatusAfterSettlement(ticket.status, invoices);
  return { ...ticket, invoices, allocations, status };
}

/** Cash, a bank transfer or EFTPOS. */
export const recordPayment = {
  send: addPayment.send,

  applyItem: (...args) => settleTicket(addPayment.applyItem(...args)),

  applyResponse: (...args) => settleTicket(addPayment.applyResponse(...args)),

  describeItem: ({ body }) => ({
    icon: 'cash-multiple',
    title: `${PAYMENT_METHOD_LABELS[body.method]} payment`,
    detail: [formatCents(body.amountCents), body.reference]
      .filter(Boolean)
      .join('\n'),
  }),
};
