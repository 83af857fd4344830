import TextField from './TextField';

/** A dollar amount as typed. Validate it with `createAmountTextSchema`. */
const AmountField = props => (
  <TextField prefix="$" inputMode="decimal" selectTextOnFocus {...props} />
);

export default AmountField;
