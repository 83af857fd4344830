import { StyleSheet, View } from 'react-native';
import { spacing } from '../Themes';
import AppText from './AppText';

/** A `label` and its formatted `value` on one line, such as a subtotal or, emphasised, a total. */
const AmountRow = ({ label, value, color, isEmphasised }) => {
  const variant = isEmphasised ? 'title' : 'body';

  return (
    <View accessible style={styles.row}>
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} color={color} isTabular>
        {value}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});

export default AmountRow;
