import { StyleSheet, View } from 'react-native';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import IconButton from '../../../Control/IconButton';
import { spacing } from '../../../Themes';
import { formatCount } from '@kelpie/rules/formatCount';

const UndoBar = ({ ticketCount, onUndo, onDismiss }) => (
  <View style={styles.bar}>
    <AppText role="status" aria-live="polite" style={styles.message}>
      {`${formatCount(ticketCount, 'ticket')} deleted`}
    </AppText>
    <Button title="Undo" icon="undo" variant="text" onPress={onUndo} />
    <IconButton
      icon="close"
      label="Dismiss"
      color="muted"
      onPress={onDismiss}
    />
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  message: { flex: 1 },
});

export default UndoBar;
