import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, opacities } from '../Themes';

/** The base of every tap target: at least 48 pt each way, and dimmed while pressed or disabled. */
const Touchable = ({ isDisabled, style, ...pressableProps }) => (
  <Pressable
    role="button"
    disabled={isDisabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

export default Touchable;
