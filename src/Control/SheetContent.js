import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { spacing } from '../Themes';
import AppText from './AppText';

/** The layout inside a sheet: titles, `toolbar`, scrolling children and `footer`. Inert while `isClosing`. */
const SheetContent = ({
  title,
  subtitle,
  toolbar,
  footer,
  closeButton,
  isClosing,
  children,
}) => (
  <View
    aria-hidden={isClosing}
    style={[styles.content, isClosing && styles.inert]}
  >
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {closeButton}
    </View>
    {Boolean(toolbar) && <View style={styles.bar}>{toolbar}</View>}
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
    {Boolean(footer) && <View style={styles.bar}>{footer}</View>}
  </View>
);

const styles = StyleSheet.create({
  content: { flexShrink: 1, paddingBottom: spacing.sm },
  inert: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.xs, paddingRight: spacing.md },
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});

export default SheetContent;
