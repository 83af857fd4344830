import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';

/** An error message beside the input that caused it. Renders nothing without a `message`. */
const ErrorText = ({ message, style }) => {
  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);

  return message ? (
    <View style={[styles.row, style]}>
      <Icon name="alert-circle-outline" size={20} color="danger" />
      <AppText
        role="alert"
        aria-live="polite"
        variant="captionStrong"
        color="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flexShrink: 1 },
});

export default ErrorText;
