import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, opacities } from '../Themes';
import { recordTap } from '../Utils/recentTap';

/**
 * The base of every tap target: at least 48 pt each way, and dimmed while pressed or disabled.
 * A double tap counts once, unless `isRepeatable`.
 */
const Touchable = ({
  isDisabled,
  isRepeatable,
  onPress,
  style,
  ...pressableProps
}) => {
  const handlePress = event => {
    if (!isRepeatable) {
      recordTap(event);
    }
    onPress();
  };

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

export default Touchable;
