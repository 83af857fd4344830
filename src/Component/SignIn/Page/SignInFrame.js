import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../Control/AppText';
import { useStyles } from '../../../Hooks/useStyles';
import { radii, spacing } from '../../../Themes';
import Brand from './Brand';

/** The brand over a panel with one step's fields, and a `footer` above the keyboard. */
const SignInFrame = ({ title, message, footer, onBack, children }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <StatusBar barStyle="light-content" />
      <Brand onBack={onBack} />
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="muted">{message}</AppText>}
          </View>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </KeyboardAvoidingView>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.primary },
    panel: {
      flexShrink: 1,
      overflow: 'hidden',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: palette.card,
    },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl },
    titles: { gap: spacing.sm },
    footer: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderColor: palette.line,
    },
  });

export default SignInFrame;
