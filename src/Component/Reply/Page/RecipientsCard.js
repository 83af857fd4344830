import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import Icon from '../../../Control/Icon';
import { spacing } from '../../../Themes';

const renderLine = (label, text, color) => (
  <View style={styles.line}>
    <AppText variant="caption" color="muted" style={styles.label}>
      {label}
    </AppText>
    <AppText color={color} style={styles.fill}>
      {text}
    </AppText>
  </View>
);

const RecipientsCard = ({ recipients: { to, cc }, onPress }) => (
  <Card
    accessibilityHint="Changes who gets this reply"
    onPress={onPress}
    style={styles.card}
  >
    <View style={styles.fill}>
      {to.length > 0
        ? renderLine('To', to.join(', '))
        : renderLine('To', 'Add an email address', 'link')}
      {cc.length > 0 && renderLine('CC', cc.join(', '))}
    </View>
    <Icon name="account-edit-outline" color="link" />
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { minWidth: spacing.xl },
  fill: { flex: 1, minWidth: 0 },
});

export default RecipientsCard;
