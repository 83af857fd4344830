import {
  getCardPaymentError,
  NO_PROCESSOR_MESSAGE,
} from '@kelpie/rules/billing/cardPayment';
import { formatCents } from '@kelpie/rules/billing/money';
import { useState } from 'react';
import { createPayment, getCardProcessor } from '../../../API/CardAPI';
import EmptyState from '../../../Control/EmptyState';
import SelectField from '../../../Control/SelectField';
import SendButton from '../../../Control/SendButton';
import { useServerData } from '../../../Hooks/useServerData';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import AmountCard from '../../Invoice/Control/AmountCard';
import PaymentFrame from '../Control/PaymentFrame';
import CardUnavailable from './CardUnavailable';

/** The props of CardUnavailable, or null if `invoice` can be paid by card. */
function getUnavailableProps(ticket, invoice, processor) {
  if (processor?.isConfigured === false) {
    return {
      title: 'Card payments aren’t set up',
      message: `${NO_PROCESSOR_MESSAGE}.`,
    };
  }
  if (ticket.isUnavailable) {
    return { title: 'You can’t take a card on this ticket' };
  }
  if (!invoice) {
    return {
      title: 'No unpaid invoice',
      message: 'Send an invoice first. The customer can then pay it by card.',
      nextTab: 'invoice',
    };
  }
  const errorMessage = getCardPaymentError(invoice);
  return errorMessage && { title: errorMessage };
}

function toInvoiceOption({ id, number, balanceCents }) {
  return { value: id, label: `${number} · ${formatCents(balanceCents)}` };
}

const CardStart = ({ ticket, invoiceId, frame, onCreated }) => {
  const [chosenId, setChosenId] = useState(invoiceId);
  const { data: processor } = useServerData(getCardProcessor);
  const writePayment = useServerWrite(createPayment);

  const { unpaidInvoices } = ticket;
  const invoice =
    unpaidInvoices.find(({ id }) => id === chosenId) ?? unpaidInvoices[0];
  const unavailableProps = getUnavailableProps(ticket, invoice, processor);
  if (unavailableProps) {
    return <CardUnavailable frame={frame} {...unavailableProps} />;
  }

  const openPayment = async () => {
    const payment = await writePayment({
      ticketId: ticket.id,
      method: 'card',
      invoiceId: invoice.id,
    });
    if (payment) {
      onCreated(payment.id);
    }
  };

  const footer = (
    <SendButton title="Show QR code" icon="qrcode" onPress={openPayment} />
  );

  return (
    <PaymentFrame {...frame} footer={footer}>
      {unpaidInvoices.length > 1 && (
        <SelectField
          label="Invoice to pay"
          options={unpaidInvoices.map(toInvoiceOption)}
          value={invoice.id}
          onChange={setChosenId}
        />
      )}
      <AmountCard
        label={`Due on ${invoice.number}`}
        cents={invoice.balanceCents}
      />
      <EmptyState
        icon="qrcode-scan"
        title="They pay on their own phone"
        message="The customer scans a QR code, or you send them the link."
      />
    </PaymentFrame>
  );
};

export default CardStart;
