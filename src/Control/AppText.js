import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../Hooks/useTheme';
import { MAX_FONT_SCALE, typography } from '../Themes';

/** Text in a `variant` of the type scale. `color` is a palette key or a colour value. */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}) => {
  const { palette } = useTheme();

  return (
    <Text
      // Unlike View, Text doesn't translate aria-live.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: palette[color] ?? color, textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

export default AppText;
