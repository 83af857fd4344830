import { formatCents, parseAmount } from '@kelpie/rules/billing/money';
import AmountField from '../../../Control/AmountField';

function getHint(amountCents, dueCents) {
  if (dueCents === 0) {
    return 'Nothing is due, so this is held for the next invoice';
  }
  if (!amountCents || amountCents === dueCents) {
    return undefined;
  }
  return amountCents < dueCents
    ? `${formatCents(dueCents - amountCents)} will still be due`
    : `An overpayment of ${formatCents(amountCents - dueCents)}`;
}

/** A payment's amount, with how it differs from `dueCents`. */
const PaymentAmountField = ({ dueCents, ...fieldProps }) => (
  <AmountField
    label="Amount"
    hint={getHint(parseAmount(fieldProps.value), dueCents)}
    {...fieldProps}
  />
);

export default PaymentAmountField;
