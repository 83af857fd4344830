import { StyleSheet, View } from 'react-native';
import { spacing } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';

/** Names one colour of a chart. */
const LegendItem = ({ label, color }) => (
  <View style={styles.item}>
    <Icon name="square-rounded" size={14} color={color} />
    <AppText variant="caption" color="muted">
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default LegendItem;
