import { lineFormSchema } from '@kelpie/rules/billing/billingFormSchemas';
import { formatDecimal } from '@kelpie/rules/billing/money';
import Button from '../../../Control/Button';
import FormField from '../../../Control/FormField';
import FormSheet from '../../../Control/FormSheet';
import SwitchRow from '../../../Control/SwitchRow';
import LineFields from './LineFields';

const NEW_LINE_VALUES = {
  description: '',
  qty: '1',
  unitCents: '',
  isDiscount: false,
};

// A discount is a switch, because the decimal keypad on iOS has no minus key.
const toFormValues = ({ description, qty, unitCents }) => ({
  description,
  qty: String(qty),
  unitCents: formatDecimal(Math.abs(unitCents)),
  isDiscount: unitCents < 0,
});

/** Edits `line`, or adds one without it. */
const LineSheet = ({ line, onRemove, ...sheetProps }) => (
  <FormSheet
    title={line ? 'Edit line item' : 'New line item'}
    schema={lineFormSchema}
    defaultValues={line ? toFormValues(line) : NEW_LINE_VALUES}
    submitButton={{ title: 'Save line' }}
    {...sheetProps}
  >
    {form => (
      <>
        <LineFields form={form} autoFocus={!line} />
        <FormField
          as={SwitchRow}
          control={form.control}
          name="isDiscount"
          label="Discount"
          hint="Takes this amount off the total"
        />
        {line && (
          <Button
            title="Remove line"
            icon="trash-can-outline"
            variant="dangerText"
            onPress={onRemove}
          />
        )}
      </>
    )}
  </FormSheet>
);

export default LineSheet;
