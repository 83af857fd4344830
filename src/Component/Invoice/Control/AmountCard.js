import { formatCents } from '@kelpie/rules/billing/money';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';

/** A screen's main amount, large enough to show to the customer. */
const AmountCard = ({ label, cents, color, children }) => (
  <Card style={styles.card}>
    <View
      accessible
      role="status"
      aria-label={`${label} ${formatCents(cents)}`}
    >
      <AppText variant="caption" color="muted" align="center">
        {label}
      </AppText>
      <AppText
        variant="display"
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatCents(cents)}
      </AppText>
    </View>
    {Boolean(children) && <View>{children}</View>}
  </Card>
);

const styles = StyleSheet.create({ card: { alignItems: 'center' } });

export default AmountCard;
