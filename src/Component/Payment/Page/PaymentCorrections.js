import {
  getNetCents,
  getRefundableCents,
  getReversalError,
} from '@kelpie/rules/billing/payment';
import { isAdmin } from '@kelpie/rules/permissions';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { reversePayment } from '../../../API/BillingAPI';
import Banner from '../../../Control/Banner';
import Button from '../../../Control/Button';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { selectCurrentUser } from '../../../Redux/selectors';
import ReasonSheet from '../../Invoice/Control/ReasonSheet';
import RefundSheet from './RefundSheet';

const PaymentCorrections = ({ ticket, payment }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const user = useSelector(selectCurrentUser);
  const writeReversal = useServerWrite(reversePayment);
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);

  const offerInvoice = async () => {
    const isConfirmed = await confirm({
      title: 'Adjust the invoice first',
      message:
        'All of this payment pays an invoice. Reduce its price, then come back and refund the difference.',
      confirmLabel: 'Open invoice',
    });
    if (isConfirmed) {
      const { invoiceId } = ticket.allocations.find(
        ({ paymentId }) => paymentId === payment.id,
      );
      navigation.navigate(
        'Invoice',
        { ticketId: ticket.id, invoiceId },
        { pop: true },
      );
    }
  };

  const startRefund = () =>
    getRefundableCents(ticket, payment) > 0
      ? setOpenSheet('refund')
      : offerInvoice();

  if (payment.syncState) {
    return (
      <Banner
        isInline
        tone="neutral"
        icon="cloud-upload-outline"
        message="This payment is only on this phone. It can be corrected once it has synced."
      />
    );
  }

  return (
    <>
      {isAdmin(user) && getNetCents(ticket, payment) > 0 && (
        <Button
          title="Refund"
          icon="cash-refund"
          variant="secondary"
          onPress={startRefund}
        />
      )}
      {!getReversalError(user, ticket, payment) && (
        <Button
          title="Recorded by mistake"
          icon="undo"
          variant="dangerText"
          onPress={() => setOpenSheet('reversal')}
        />
      )}
      <RefundSheet
        ticket={ticket}
        payment={payment}
        isVisible={openSheet === 'refund'}
        onClose={closeSheet}
      />
      <ReasonSheet
        title="Reverse this payment?"
        message="It stays on the ticket, marked as reversed, and no longer counts as paid. You can then record the right amount."
        confirmLabel="Reverse payment"
        onSubmit={values =>
          writeReversal({
            ticketId: ticket.id,
            paymentId: payment.id,
            ...values,
          })
        }
        isVisible={openSheet === 'reversal'}
        onClose={closeSheet}
      />
    </>
  );
};

export default PaymentCorrections;
