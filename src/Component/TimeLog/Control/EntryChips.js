import { StyleSheet, View } from 'react-native';
import Chip from '../../../Control/Chip';
import { spacing } from '../../../Themes';
import { formatBillable } from '../../../Utils/formatTimeEntry';

/** An entry's billing state, followed by any `children`. */
const EntryChips = ({ entry, children }) => (
  <View style={styles.chips}>
    {entry.invoiceId ? (
      <Chip label="Invoiced" tone="success" icon="lock-outline" />
    ) : (
      <Chip
        label={formatBillable(entry)}
        tone={entry.billable ? 'brand' : 'neutral'}
      />
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default EntryChips;
