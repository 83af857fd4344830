import { refundFormSchema } from '@kelpie/rules/billing/billingFormSchemas';
import { formatDecimal } from '@kelpie/rules/billing/money';
import {
  getRefundableCents,
  getRefundError,
} from '@kelpie/rules/billing/payment';
import { useSelector } from 'react-redux';
import { refundPayment } from '../../../API/BillingAPI';
import AmountField from '../../../Control/AmountField';
import AppText from '../../../Control/AppText';
import FormField from '../../../Control/FormField';
import FormSheet from '../../../Control/FormSheet';
import SwitchRow from '../../../Control/SwitchRow';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { selectUserName } from '../../../Redux/selectors';

function getExplanation(payment) {
  return payment.method === 'card'
    ? 'The money goes back to the customer’s card.'
    : 'Return the money to the customer yourself, and record it here.';
}

const RefundSheet = ({ ticket, payment, ...sheetProps }) => {
  const writeRefund = useServerWrite(refundPayment, { createsRecord: true });
  const takerName = useSelector(state =>
    selectUserName(state, payment.recordedBy),
  );
  const refundableCents = getRefundableCents(ticket, payment);

  const recordRefund = (values, form) => {
    const message = getRefundError(ticket, payment, values.amountCents);
    if (message) {
      form.setError('amountCents', { message });
      return null;
    }
    return writeRefund({
      ticketId: ticket.id,
      paymentId: payment.id,
      ...values,
    });
  };

  return (
    <FormSheet
      title="Refund"
      schema={refundFormSchema}
      defaultValues={{
        amountCents: formatDecimal(refundableCents),
        reason: '',
        fromHeldCash: false,
      }}
      submitButton={{ title: 'Record refund' }}
      onSubmit={recordRefund}
      {...sheetProps}
    >
      {({ control }) => (
        <>
          <AppText>{getExplanation(payment)}</AppText>
          <FormField
            as={AmountField}
            control={control}
            name="amountCents"
            label="Amount to refund"
          />
          <FormField control={control} name="reason" label="Reason" />
          {payment.method === 'cash' && (
            <FormField
              as={SwitchRow}
              control={control}
              name="fromHeldCash"
              label="Paid from cash not yet handed in"
              hint={`${takerName} will have this much less to hand in.`}
            />
          )}
        </>
      )}
    </FormSheet>
  );
};

export default RefundSheet;
