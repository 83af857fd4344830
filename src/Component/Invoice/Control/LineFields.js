import { formatDecimal } from '@kelpie/rules/billing/money';
import { StyleSheet, View } from 'react-native';
import AmountField from '../../../Control/AmountField';
import FormField from '../../../Control/FormField';
import { useHasLargeText } from '../../../Hooks/useHasLargeText';
import { spacing } from '../../../Themes';
import PriceSuggestions from '../../Parts/Control/PriceSuggestions';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The `description`, `qty` and `unitCents` fields of a line's or a part's `form`. */
const LineFields = ({ form: { control, setFocus, setValue }, autoFocus }) => {
  const isSideBySide = !useHasLargeText();

  const applyPriceItem = ({ description, unitCents }) => {
    setValue('description', description, SET_VALUE_OPTIONS);
    setValue('unitCents', formatDecimal(unitCents), SET_VALUE_OPTIONS);
    setFocus('qty');
  };

  return (
    <>
      <FormField
        control={control}
        name="description"
        label="Description"
        autoFocus={autoFocus}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('unitCents')}
      />
      <PriceSuggestions control={control} onSelect={applyPriceItem} />
      <View style={[styles.amounts, isSideBySide && styles.row]}>
        <FormField
          control={control}
          name="qty"
          label="Quantity"
          inputMode="decimal"
          selectTextOnFocus
          style={isSideBySide && styles.quantity}
        />
        <FormField
          as={AmountField}
          control={control}
          name="unitCents"
          label="Unit price before GST"
          style={isSideBySide && styles.unitPrice}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  amounts: { gap: spacing.md },
  row: { flexDirection: 'row' },
  quantity: { flex: 2 },
  unitPrice: { flex: 3 },
});

export default LineFields;
