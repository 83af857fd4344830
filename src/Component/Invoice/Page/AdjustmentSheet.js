import { adjustmentFormSchema } from '@kelpie/rules/billing/billingFormSchemas';
import { listAdjustmentRows } from '@kelpie/rules/billing/documentText';
import {
  calculateAdjustment,
  getAdjustmentError,
} from '@kelpie/rules/billing/invoice';
import { parseAmount } from '@kelpie/rules/billing/money';
import { adjustInvoice } from '../../../API/BillingAPI';
import AmountField from '../../../Control/AmountField';
import FormField from '../../../Control/FormField';
import FormSheet from '../../../Control/FormSheet';
import Tabs from '../../../Control/Tabs';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import TotalRows from '../Control/TotalRows';

const SIGN_OPTIONS = [
  { value: -1, label: 'Reduce' },
  { value: 1, label: 'Increase' },
];

const AdjustmentSheet = ({ ticket, invoice, ...sheetProps }) => {
  const writeAdjustment = useServerWrite(adjustInvoice, {
    createsRecord: true,
  });

  const getAdjustment = (sign, amountCents) =>
    calculateAdjustment(ticket, invoice, sign * amountCents);

  const issueNote = ({ sign, amountCents, reason }, form) => {
    const adjustment = getAdjustment(sign, amountCents);
    const message = getAdjustmentError(invoice, adjustment);
    if (message) {
      form.setError('amountCents', { message });
      return null;
    }
    return writeAdjustment({
      ticketId: ticket.id,
      invoiceId: invoice.id,
      subtotalCents: adjustment.subtotalCents,
      reason,
    });
  };

  return (
    <FormSheet
      title={`Adjust ${invoice.number}`}
      schema={adjustmentFormSchema}
      defaultValues={{ sign: -1, amountCents: '', reason: '' }}
      submitButton={{ title: 'Issue adjustment note' }}
      onSubmit={issueNote}
      {...sheetProps}
    >
      {({ control, watch }) => (
        <>
          <FormField
            as={Tabs}
            control={control}
            name="sign"
            options={SIGN_OPTIONS}
          />
          <FormField
            as={AmountField}
            control={control}
            name="amountCents"
            label="Amount before GST"
          />
          <FormField
            control={control}
            name="reason"
            label="Reason"
            hint="The customer sees this."
          />
          <TotalRows
            rows={listAdjustmentRows(
              getAdjustment(
                watch('sign'),
                parseAmount(watch('amountCents')) ?? 0,
              ),
            )}
          />
        </>
      )}
    </FormSheet>
  );
};

export default AdjustmentSheet;
