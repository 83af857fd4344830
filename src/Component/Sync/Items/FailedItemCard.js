import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { operations } from '../../../API/Outbox/operations';
import Button from '../../../Control/Button';
import Card from '../../../Control/Card';
import ErrorText from '../../../Control/ErrorText';
import { shareAttachment } from '../../../Controller/Files/attachmentFiles';
import {
  discardItem,
  retryItems,
  selectDependentItems,
} from '../../../Controller/Outbox/failedItems';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useTheme } from '../../../Hooks/useTheme';
import { spacing } from '../../../Themes';
import { formatCount } from '@kelpie/rules/formatCount';
import ItemSummary from '../Control/ItemSummary';

const buildDiscardQuestion = dependentCount => ({
  title: 'Discard this change?',
  message:
    dependentCount > 0
      ? `It will be removed from this phone, along with ${formatCount(dependentCount, 'change that depends', 'changes that depend')} on it. This can’t be undone.`
      : 'It will be removed from this phone. This can’t be undone.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
  isDestructive: true,
});

const FailedItemCard = ({ item }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { palette } = useTheme();
  const dependentCount = useSelector(
    state => selectDependentItems(state, item).length,
  );

  const handleDiscard = async () => {
    if (await confirm(buildDiscardQuestion(dependentCount))) {
      await dispatch(discardItem(item));
    }
  };

  // A photo from the camera exists nowhere else, so it can be saved before it is discarded.
  const handleShare = () =>
    dispatch(shareAttachment({ ...item.body, ticketId: item.ticketId }));

  return (
    <Card edgeColor={palette.danger}>
      <ItemSummary item={item} />
      <ErrorText message={item.error.message} />
      <View style={styles.actions}>
        <Button variant="dangerText" title="Discard" onPress={handleDiscard} />
        {operations[item.type].isUpload && (
          <Button variant="text" title="Share" onPress={handleShare} />
        )}
        <Button
          variant="secondary"
          icon="refresh"
          title="Retry"
          onPress={() => dispatch(retryItems([item]))}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
});

export default FailedItemCard;
