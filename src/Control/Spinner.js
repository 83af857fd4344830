import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../Hooks/useTheme';

/** The platform's activity indicator. `color` is a palette key or a colour value. */
const Spinner = ({
  label = 'Loading',
  color = 'link',
  size,
  style,
  ...viewProps
}) => {
  const { palette } = useTheme();

  // On a phone, ActivityIndicator ignores aria-* props.
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.container, style]}
      {...viewProps}
    >
      <View aria-hidden>
        <ActivityIndicator size={size} color={palette[color] ?? color} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ container: { justifyContent: 'center' } });

export default Spinner;
