import { getPayerEmail } from '@kelpie/rules/billing/payment';
import FormField from '../../../Control/FormField';
import SwitchRow from '../../../Control/SwitchRow';

/** A payment form's `emailReceipt` field. Renders nothing for a customer with no address. */
const ReceiptSwitch = ({ control, ticket, invoiceId }) => {
  const address = getPayerEmail(ticket, { invoiceId });

  return (
    Boolean(address) && (
      <FormField
        as={SwitchRow}
        control={control}
        name="emailReceipt"
        label="Email a receipt"
        hint={address}
      />
    )
  );
};

export default ReceiptSwitch;
