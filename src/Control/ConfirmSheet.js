import AppText from './AppText';
import Button from './Button';
import SheetModal from './SheetModal';

/** A question with two answers. Screens open it through useConfirm. */
const ConfirmSheet = ({
  message,
  confirmLabel = 'Confirm',
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
  ...modalProps
}) => (
  <SheetModal
    onClose={onClose}
    footer={
      <>
        <Button
          title={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button title={cancelLabel} variant="secondary" onPress={onClose} />
      </>
    }
    {...modalProps}
  >
    {Boolean(message) && <AppText color="muted">{message}</AppText>}
  </SheetModal>
);

export default ConfirmSheet;
