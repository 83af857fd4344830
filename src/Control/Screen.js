import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../Hooks/useStyles';
import { spacing } from '../Themes';
import Header from './Header';
import ScrollBody from './ScrollBody';

/**
 * A screen's frame: Header, `banner`, `toolbar`, the body, and a `footer` above the keyboard and home bar.
 * The body is padded and scrolls; pass `isScrollable={false}` for a DataList or a layout of your own.
 */
const Screen = ({
  banner,
  toolbar,
  footer,
  isScrollable = true,
  onRefresh,
  contentStyle,
  footerStyle,
  children,
  ...headerProps
}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTabScreen ? 0 : insets.bottom;

  // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Header leading={isTabScreen ? 'none' : 'back'} {...headerProps} />
      {banner}
      {Boolean(toolbar) && (
        <View style={[styles.bar, styles.toolbar]}>{toolbar}</View>
      )}
      {isScrollable ? (
        <ScrollBody
          footerHeight={footer ? footerHeight : 0}
          onRefresh={onRefresh}
          contentStyle={contentStyle}
        >
          {children}
        </ScrollBody>
      ) : (
        <View style={[styles.fixedBody, contentStyle]}>{children}</View>
      )}
      {Boolean(footer) && (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.bar, styles.footer, footerStyle]}
        >
          {footer}
        </View>
      )}
      <View style={[Boolean(footer) && styles.bar, { height: bottomInset }]} />
    </KeyboardAvoidingView>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.surface },
    fixedBody: { flex: 1 },
    bar: {
      gap: spacing.sm,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
    toolbar: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderBottomWidth: 1,
    },
    footer: { padding: spacing.md, borderTopWidth: 1 },
  });

export default Screen;
