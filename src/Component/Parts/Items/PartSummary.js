import { buildPartLine } from '@kelpie/rules/billing/parts';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../Control/IconButton';
import { queuePartRemoval } from '../../../Controller/Billing/parts';
import { useAction } from '../../../Hooks/useAction';
import { useConfirm } from '../../../Hooks/useConfirm';
import { spacing } from '../../../Themes';
import LineRow from '../../Invoice/Items/LineRow';

/** A part's line, with a button to remove it until it is invoiced. */
const PartSummary = ({ part, style }) => {
  const confirm = useConfirm();
  const runAction = useAction();

  const removePart = async () => {
    const isConfirmed = await confirm({
      title: 'Remove this part?',
      message: `“${part.description}” comes off the ticket and won’t be invoiced.`,
      confirmLabel: 'Remove part',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(queuePartRemoval(part));
    }
  };

  return (
    <View style={[styles.row, style]}>
      <View style={styles.line}>
        <LineRow line={buildPartLine(part)} />
      </View>
      {!part.invoiceId && part.syncState !== 'failed' && (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${part.description}`}
          color="muted"
          onPress={removePart}
          style={styles.removeButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1 },
  removeButton: { marginRight: -spacing.sm },
});

export default PartSummary;
