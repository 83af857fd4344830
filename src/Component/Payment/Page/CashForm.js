import { cashFormSchema } from '@kelpie/rules/billing/billingFormSchemas';
import {
  formatCents,
  formatDecimal,
  sumCents,
} from '@kelpie/rules/billing/money';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import AmountField from '../../../Control/AmountField';
import Button from '../../../Control/Button';
import FormField from '../../../Control/FormField';
import { queuePayment } from '../../../Controller/Billing/queuePayment';
import { useSchemaForm } from '../../../Hooks/useSchemaForm';
import AmountCard from '../../Invoice/Control/AmountCard';
import ChangeDueRow from '../Control/ChangeDueRow';
import PaymentAmountField from '../Control/PaymentAmountField';
import PaymentFrame from '../Control/PaymentFrame';
import ReceiptSwitch from '../Control/ReceiptSwitch';

function listDueInvoices({ unpaidInvoices }, invoiceId) {
  const chosenInvoice = unpaidInvoices.find(({ id }) => id === invoiceId);
  return chosenInvoice ? [chosenInvoice] : unpaidInvoices;
}

const CashForm = ({ ticket, invoiceId, frame, onRecorded }) => {
  const dispatch = useDispatch();
  const dueInvoices = listDueInvoices(ticket, invoiceId);
  const firstInvoiceId = dueInvoices[0]?.id ?? null;
  const dueCents = sumCents(dueInvoices, 'balanceCents');
  const dueText = dueCents > 0 ? formatDecimal(dueCents) : '';
  const dueNumbers = dueInvoices.map(invoice => invoice.number).join(', ');

  const { control, formState, getFieldState, handleSubmit, resetField } =
    useSchemaForm(cashFormSchema, {
      amountCents: dueText,
      receivedCents: '',
      emailReceipt: true,
    });
  const { data: cash } = cashFormSchema.safeParse(useWatch({ control }));

  useEffect(() => {
    if (!getFieldState('amountCents').isDirty) {
      resetField('amountCents', { defaultValue: dueText });
    }
  }, [dueText, getFieldState, resetField]);

  const recordCash = handleSubmit(async values => {
    const fields = { ...values, method: 'cash', invoiceId: firstInvoiceId };
    onRecorded(await dispatch(queuePayment(ticket.id, fields)));
  });

  const footer = (
    <>
      {cash && <ChangeDueRow cents={cash.receivedCents - cash.amountCents} />}
      <Button
        title={
          cash ? `Record ${formatCents(cash.amountCents)} cash` : 'Record cash'
        }
        onPress={recordCash}
      />
    </>
  );

  return (
    <PaymentFrame {...frame} isDirty={formState.isDirty} footer={footer}>
      <AmountCard
        label={dueNumbers ? `Due on ${dueNumbers}` : 'Amount due'}
        cents={dueCents}
      />
      <FormField
        as={PaymentAmountField}
        control={control}
        name="amountCents"
        dueCents={dueCents}
      />
      <FormField
        as={AmountField}
        control={control}
        name="receivedCents"
        label="Cash received"
        placeholder="Exact amount"
      />
      <ReceiptSwitch
        control={control}
        ticket={ticket}
        invoiceId={firstInvoiceId}
      />
    </PaymentFrame>
  );
};

export default CashForm;
