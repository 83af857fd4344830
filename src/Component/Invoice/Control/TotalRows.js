import { formatCents } from '@kelpie/rules/billing/money';
import { StyleSheet, View } from 'react-native';
import AmountRow from '../../../Control/AmountRow';
import { spacing } from '../../../Themes';

/** `rows` of `{ label, cents }`, with the last emphasised. */
const TotalRows = ({ rows }) => (
  <View style={styles.rows}>
    {rows.map(({ label, cents }, index) => (
      <AmountRow
        key={label}
        label={label}
        value={formatCents(cents)}
        isEmphasised={index === rows.length - 1}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({ rows: { gap: spacing.xs } });

export default TotalRows;
