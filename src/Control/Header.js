import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../Hooks/useStyles';
import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, spacing } from '../Themes';
import AppText from './AppText';
import IconButton from './IconButton';

export const HEADER_HEIGHT = 56;

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back', size: 30 },
  close: { icon: 'close', label: 'Close' },
};

/** The brand-coloured top bar. `leading` is 'back', 'close' or 'none'; `actions` is a list of IconButton props. */
const Header = ({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  actions = [],
}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const visibleActions = actions.filter(Boolean);
  // Sides of equal width keep the title centred.
  const sideStyle = [
    styles.side,
    { width: Math.max(visibleActions.length, 1) * MIN_TARGET_SIZE },
  ];

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.row}>
        <View style={sideStyle}>
          {leading !== 'none' && (
            <IconButton
              {...LEADING_BUTTONS[leading]}
              color="onPrimary"
              onPress={onLeadingPress ?? (() => navigation.goBack())}
            />
          )}
        </View>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            color="onPrimary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="onPrimaryMuted"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={sideStyle}>
          {visibleActions.map(action => (
            <IconButton key={action.icon} color="onPrimary" {...action} />
          ))}
        </View>
      </View>
    </View>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    header: { backgroundColor: palette.primary },
    row: {
      minHeight: HEADER_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.xs,
    },
    side: { flexDirection: 'row' },
    titles: { flex: 1 },
  });

export default Header;
