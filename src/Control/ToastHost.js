import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { spacing } from '../Themes';
import { HEADER_HEIGHT } from './Header';
import ToastCard from './ToastCard';

const renderToast = ({ type, text1, text2, isVisible }) =>
  text1 ? (
    <ToastCard
      type={type}
      message={text1}
      detail={text2}
      isVisible={isVisible}
    />
  ) : null;

const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

/** Draws the toasts of Utils/toast under the header, clear of the back button and the main action. */
const ToastHost = props => {
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.layer}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={insets.top + HEADER_HEIGHT + spacing.sm}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

export default ToastHost;
