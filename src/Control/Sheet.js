import { useRef } from 'react';
import { useConfirmDiscard } from '../Hooks/useConfirmDiscard';
import { repeatLastToast } from '../Utils/toast';
import ConfirmHost from './ConfirmHost';
import IconButton from './IconButton';
import SheetModal from './SheetModal';
import ToastHost from './ToastHost';

/**
 * A bottom sheet that scrolls and stays above the keyboard. `onClose` must clear `isVisible`; while
 * `isDirty`, the user is asked first. `onClosed` runs once it is gone and another modal can open.
 */
const Sheet = ({ isDirty, onClose, onClosed, ...modalProps }) => {
  const confirmDiscard = useConfirmDiscard();
  const hasToastRef = useRef(false);

  const setHasToast = hasToast => {
    hasToastRef.current = hasToast;
  };

  const handleClose = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };

  const handleClosed = () => {
    if (hasToastRef.current) {
      setHasToast(false);
      repeatLastToast();
    }
    onClosed?.();
  };

  // A native modal covers the app's own hosts, so the sheet has its own.
  const hosts = (
    <>
      <ConfirmHost />
      <ToastHost
        onShow={() => setHasToast(true)}
        onHide={() => setHasToast(false)}
      />
    </>
  );

  return (
    <SheetModal
      overlay={hosts}
      closeButton={
        <IconButton
          icon="close"
          label="Close"
          color="muted"
          onPress={() => {
            handleClose();
          }}
        />
      }
      onClose={handleClose}
      onClosed={handleClosed}
      {...modalProps}
    />
  );
};

export default Sheet;
