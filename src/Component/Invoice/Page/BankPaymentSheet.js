import { bankPaymentFormSchema } from '@kelpie/rules/billing/billingFormSchemas';
import { formatCents, formatDecimal } from '@kelpie/rules/billing/money';
import { PAYMENT_METHOD_LABELS } from '@kelpie/rules/billing/payment';
import { useDispatch, useSelector } from 'react-redux';
import DateField from '../../../Control/DateField';
import FormField from '../../../Control/FormField';
import FormSheet from '../../../Control/FormSheet';
import { queuePayment } from '../../../Controller/Billing/queuePayment';
import { selectTimeZone } from '../../../Redux/selectors';
import { getToday } from '../../../Utils/formatDate';
import PaymentAmountField from '../../Payment/Control/PaymentAmountField';
import ReceiptSwitch from '../../Payment/Control/ReceiptSwitch';

/** Records a bank transfer or EFTPOS payment. Open while `method` is set. */
const BankPaymentSheet = ({ ticket, invoice, method, onClose }) => {
  const dispatch = useDispatch();
  const today = getToday(useSelector(selectTimeZone));

  return (
    <FormSheet
      title={PAYMENT_METHOD_LABELS[method]}
      subtitle={`${formatCents(invoice.balanceCents)} due on ${invoice.number}`}
      schema={bankPaymentFormSchema}
      defaultValues={{
        method,
        invoiceId: invoice.id,
        amountCents: formatDecimal(invoice.balanceCents),
        paidOn: today,
        reference: '',
        emailReceipt: true,
      }}
      submitButton={{ title: 'Save payment' }}
      onSubmit={values => dispatch(queuePayment(ticket.id, values))}
      isVisible={method !== null}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <FormField
            as={PaymentAmountField}
            control={control}
            name="amountCents"
            dueCents={invoice.balanceCents}
          />
          <FormField
            as={DateField}
            control={control}
            name="paidOn"
            label="Date paid"
            maximumDate={today}
          />
          <FormField
            control={control}
            name="reference"
            label="Reference (optional)"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <ReceiptSwitch
            control={control}
            ticket={ticket}
            invoiceId={invoice.id}
          />
        </>
      )}
    </FormSheet>
  );
};

export default BankPaymentSheet;
