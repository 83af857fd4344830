import { StyleSheet, View } from 'react-native';
import { spacing } from '../Themes';
import AppText from './AppText';

/** A `label` and its formatted `value` on one line where they fit, such as a subtotal or, emphasised, a total. */
const AmountRow = ({ label, value, isEmphasised }) => {
  const variant = isEmphasised ? 'title' : 'body';

  return (
    <View accessible style={styles.row}>
      <AppText variant={variant}>{label}</AppText>
      <AppText
        variant={variant}

        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  value: { flexGrow: 1 },
});

export default AmountRow;
