import {
  listPendingPayments,
  matchesInvoiceBalance,
} from '@kelpie/rules/billing/cardPayment';
import { useState } from 'react';
import CardFailed from './CardFailed';
import CardPaid from './CardPaid';
import CardStart from './CardStart';
import CardWaiting from './CardWaiting';

// The payment that is still open or, if nothing is owed, the one that paid last.
function findCurrentPayment(ticket, invoiceId) {
  if (ticket.balanceCents === 0) {
    const lastPayment = ticket.payments[ticket.payments.length - 1];
    const wasPaidByCard =
      lastPayment?.method === 'card' && lastPayment.status === 'succeeded';
    return wasPaidByCard ? lastPayment : undefined;
  }
  return listPendingPayments(ticket)
    .filter(payment => !invoiceId || payment.invoiceId === invoiceId)
    .find(payment => payment.payUrl && matchesInvoiceBalance(ticket, payment));
}

const CardTab = props => {
  const { ticket, invoiceId } = props;
  // The id is kept, so that the tab goes on to show how the payment ended.
  const [paymentId, setPaymentId] = useState(null);
  const payment =
    ticket.payments.find(({ id }) => id === paymentId) ??
    findCurrentPayment(ticket, invoiceId);

  if (payment && !paymentId) {
    setPaymentId(payment.id);
  }

  const isOpening = payment?.status === 'pending' && !payment.payUrl;
  if (!payment || isOpening || ticket.isUnavailable) {
    return <CardStart {...props} onCreated={setPaymentId} />;
  }
  if (payment.status === 'succeeded') {
    return <CardPaid {...props} payment={payment} />;
  }
  // Cash that is still in the outbox changes the balance before the server knows.
  if (payment.status === 'failed' || !matchesInvoiceBalance(ticket, payment)) {
    return (
      <CardFailed
        {...props}
        reason={payment.failureReason ?? 'balance_changed'}
        onRestart={() => setPaymentId(null)}
      />
    );
  }
  return <CardWaiting {...props} payment={payment} />;
};

export default CardTab;
