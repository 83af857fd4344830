import { formatCents } from '@kelpie/rules/billing/money';
import { StyleSheet } from 'react-native';
import AppText from '../../../Control/AppText';

/** An amount at the end of a row. `isCancelled` strikes out one that no longer counts. */
const Amount = ({ cents, isCancelled }) => (
  <AppText
    variant="bodyStrong"
    color={isCancelled ? 'muted' : 'text'}
    isTabular
    style={isCancelled && styles.cancelled}
  >
    {formatCents(cents)}
  </AppText>
);

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
});

export default Amount;
