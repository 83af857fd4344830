import { getNetCents, getReversalError } from '@kelpie/rules/payment';
import { isAdmin } from '@kelpie/rules/permissions';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { reversePayment } from '../../../API/BillingAPI';
import Banner from '../../../Control/Banner';
import Button from '../../../Control/Button';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { selectCurrentUser } from '../../../Redux/selectors';
import ReasonSheet from '../../Invoice/Control/ReasonSheet';
import RefundSheet from './RefundSheet';

const PaymentCorrections = ({ ticket, payment }) => {
  const user = useSelector(selectCurrentUser);
  const writeReversal = useServerWrite(reversePayment);
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);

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
          onPress={() => setOpenSheet('refund')}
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
