import { useEffect, useEffectEvent, useId, useRef } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { useStyles } from '../Hooks/useStyles';
import { radii, spacing } from '../Themes';
import {
  markSheetClosed,
  markSheetClosing,
  runAfterSheetsClose,
} from '../Utils/sheetQueue';
import DoubleTapGuard from './DoubleTapGuard';
import SheetContent from './SheetContent';

// UIKit finishes dismissing a modal after React unmounts it, and sends no event by then.
const DISMISSAL_DELAY_MS = Platform.OS === 'ios' ? 100 : 0;

const UnmountObserver = ({ onUnmount, children }) => {
  const handleUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => handleUnmount(), []);
  return children;
};

/** The base of Sheet and ConfirmSheet: an ActionSheet that only `isVisible` opens and closes. */
const SheetModal = ({
  isVisible,
  isDraggable = true,
  overlay,
  onClose,
  onClosed,
  ...contentProps
}) => {
  const styles = useStyles(createStyles);
  const sheetId = useId();
  const sheetRef = useRef(null);
  // The closing animation shows the last visible content, whatever the parent renders by then.
  const lastContentPropsRef = useRef(contentProps);

  useEffect(() => {
    if (isVisible) {
      lastContentPropsRef.current = contentProps;
    }
  });

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const hideSheet = () => {
      if (sheetRef.current?.isOpen()) {
        markSheetClosing(sheetId);
        sheetRef.current.hide();
      }
    };
    Keyboard.dismiss();
    const cancelOpening = runAfterSheetsClose(() => sheetRef.current?.show());
    return () => {
      cancelOpening();
      hideSheet();
    };
  }, [isVisible, sheetId]);

  const handleCloseRequest = () => {
    if (isVisible) {
      onClose();
    }
    // False stops ActionSheet from closing itself.
    return false;
  };

  const handleClosed = () => {
    markSheetClosed(sheetId);
    onClosed?.();
  };

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled={isDraggable}
      onRequestClose={handleCloseRequest}
      defaultOverlayOpacity={0.5}
      backdropProps={{ role: 'button', 'aria-label': 'Dismiss' }}
      ExtraOverlayComponent={
        <UnmountObserver
          onUnmount={() => setTimeout(handleClosed, DISMISSAL_DELAY_MS)}
        >
          {overlay}
          <DoubleTapGuard />
        </UnmountObserver>
      }
      disableElevation
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
    >
      <SheetContent
        {...(isVisible ? contentProps : lastContentPropsRef.current)}
        isClosing={!isVisible}
      />
    </ActionSheet>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    sheet: {
      paddingTop: spacing.xs,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: palette.card,
    },
    handle: { width: 40, height: 4, backgroundColor: palette.line },
  });

export default SheetModal;
