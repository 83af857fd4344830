import { formatCents } from '@kelpie/rules/billing/money';
import { Share } from 'react-native';
import { cancelPayment } from '../../../API/CardAPI';
import ButtonRow from '../../../Control/ButtonRow';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import AmountCard from '../../Invoice/Control/AmountCard';
import CardStatusBanner from '../Control/CardStatusBanner';
import PaymentFrame from '../Control/PaymentFrame';
import PaymentQrCode from '../Control/PaymentQrCode';
import { usePaymentPolling } from '../usePaymentPolling';

const CardWaiting = ({ ticket, payment, frame }) => {
  const confirm = useConfirm();
  const writeCancellation = useServerWrite(cancelPayment);
  const { isReachable } = usePaymentPolling(payment);
  const invoice = ticket.invoices.find(({ id }) => id === payment.invoiceId);

  const shareLink = () =>
    Share.share({
      message: `Pay ${formatCents(payment.amountCents)} to ${invoice.seller.name} for ${invoice.number}: ${payment.payUrl}`,
    });

  const confirmCancellation = async () => {
    const isConfirmed = await confirm({
      title: 'Cancel this card payment?',
      message: 'Its QR code and link will stop working.',
      confirmLabel: 'Cancel payment',
      cancelLabel: 'Keep waiting',
      isDestructive: true,
    });
    if (isConfirmed) {
      await writeCancellation({ ticketId: ticket.id, paymentId: payment.id });
    }
  };

  // The status is in the footer, so that a small screen never scrolls it away.
  const footer = (
    <>
      <CardStatusBanner
        isDeclined={payment.declined}
        isReachable={isReachable}
      />
      <ButtonRow
        secondary={{
          title: 'Cancel',
          'aria-label': 'Cancel card payment',
          onPress: confirmCancellation,
        }}
        primary={{
          title: 'Share link',
          icon: 'share-variant-outline',
          onPress: shareLink,
        }}
      />
    </>
  );

  return (
    <PaymentFrame {...frame} footer={footer}>
      <AmountCard
        label={`Due on ${invoice.number}`}
        cents={payment.amountCents}
      >
        <PaymentQrCode url={payment.payUrl} />
      </AmountCard>
    </PaymentFrame>
  );
};

export default CardWaiting;
