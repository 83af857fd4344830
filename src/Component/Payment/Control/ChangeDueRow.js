import { formatCents } from '@kelpie/rules/billing/money';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';

const ChangeDueRow = ({ cents }) => (
  <View
    accessible
    role="status"
    aria-label={`Change due ${formatCents(cents)}`}
    style={styles.row}
  >
    <AppText variant="title">Change due</AppText>
    <AppText variant="display" color={cents > 0 ? 'success' : 'muted'}>
      {formatCents(cents)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default ChangeDueRow;
