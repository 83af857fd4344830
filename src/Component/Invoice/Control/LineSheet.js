import { lineFormSchema } from '@kelpie/rules/billingFormSchemas';
import { formatDecimal } from '@kelpie/rules/money';
import { StyleSheet, View } from 'react-native';
import AmountField from '../../../Control/AmountField';
import Button from '../../../Control/Button';
import FormField from '../../../Control/FormField';
import FormSheet from '../../../Control/FormSheet';
import SwitchRow from '../../../Control/SwitchRow';
import { spacing } from '../../../Themes';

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
    {({ control, setFocus }) => (
      <>
        <FormField
          control={control}
          name="description"
          label="Description"
          autoFocus={!line}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('unitCents')}
        />
        <View style={styles.row}>
          <FormField
            control={control}
            name="qty"
            label="Quantity"
            inputMode="decimal"
            selectTextOnFocus
            style={styles.quantity}
          />
          <FormField
            as={AmountField}
            control={control}
            name="unitCents"
            label="Unit price before GST"
            style={styles.unitPrice}
          />
        </View>
        <FormField
          as={SwitchRow}
          control={control}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  quantity: { flex: 2 },
  unitPrice: { flex: 3 },
});

export default LineSheet;
