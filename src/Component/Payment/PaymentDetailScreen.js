import { listPaymentDetails } from '@kelpie/rules/billing/documentText';
import {
  getPayerEmail,
  isReceivedPayment,
  PAYMENT_METHOD_LABELS,
} from '@kelpie/rules/billing/payment';
import { emailReceipt } from '../../API/BillingAPI';
import Button from '../../Control/Button';
import Chip from '../../Control/Chip';
import ListRow from '../../Control/ListRow';
import RowSection from '../../Control/RowSection';
import { useAccount } from '../../Hooks/useAccount';
import { useServerWrite } from '../../Hooks/useServerWrite';
import { showSuccessToast } from '../../Utils/toast';
import AmountCard from '../Invoice/Control/AmountCard';
import MailStatusCard from '../Invoice/Control/MailStatusCard';
import MissingTicketScreen from '../TicketDetail/MissingTicketScreen';
import AccountFrame from './Control/AccountFrame';
import { getPaymentChipProps } from './getPaymentChipProps';
import PaymentCorrections from './Page/PaymentCorrections';

const PaymentDetailScreen = ({ navigation, route }) => {
  const { ticketId, paymentId } = route.params;
  const ticket = useAccount(ticketId);
  const payment = ticket?.payments.find(({ id }) => id === paymentId);
  const writeReceipt = useServerWrite(emailReceipt);

  if (!payment) {
    return <MissingTicketScreen ticketId={ticketId} />;
  }
  const address = getPayerEmail(ticket, payment);
  const canEmailReceipt =
    Boolean(address) && isReceivedPayment(payment) && !payment.syncState;

  const sendReceipt = async () => {
    if (await writeReceipt({ ticketId, paymentId })) {
      showSuccessToast('Emailing the receipt', address);
    }
  };

  const openCardTab = () =>
    navigation.navigate('Payment', {
      ticketId,
      invoiceId: payment.invoiceId,
      tab: 'card',
    });

  const footer =
    payment.status === 'pending' ? (
      <Button title="Show QR code" icon="qrcode" onPress={openCardTab} />
    ) : (
      canEmailReceipt && (
        <Button
          title="Email receipt"
          icon="email-outline"
          onPress={sendReceipt}
        />
      )
    );

  return (
    <AccountFrame
      ticket={ticket}
      title={`${PAYMENT_METHOD_LABELS[payment.method]} payment`}
      footer={footer}
    >
      <AmountCard label="Amount" cents={payment.amountCents}>
        <Chip {...getPaymentChipProps(ticket, payment)} />
      </AmountCard>
      <RowSection
        title="Details"
        items={listPaymentDetails(ticket, payment)}
        renderRow={([label, value]) => <ListRow title={label} value={value} />}
      />
      <MailStatusCard ticket={ticket} documentId={payment.id} />
      <PaymentCorrections ticket={ticket} payment={payment} />
    </AccountFrame>
  );
};

export default PaymentDetailScreen;
