import { Badge } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { useSingleFlight } from '../Hooks/useSingleFlight';
import { useStyles } from '../Hooks/useStyles';
import { radii, typography } from '../Themes';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const MAX_BADGE_COUNT = 99;

/** An icon-only button. `label` is its accessible name; a `badge` count of 0 is hidden. */
const IconButton = ({
  icon,
  label,
  size,
  color = 'text',
  badge = 0,
  isOutlined,
  onPress,
  style,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const [handlePress, isPending] = useSingleFlight(onPress);

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={badge > 0 ? String(badge) : undefined}
      onPress={() => handlePress()}
      style={[styles.button, isOutlined && styles.outlined, style]}
      {...touchableProps}
    >
      {isPending ? (
        <Spinner aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
      {badge > 0 && (
        <Badge
          value={badge > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
          containerStyle={styles.badgeContainer}
          badgeStyle={styles.badge}
          textStyle={styles.badgeText}
          textProps={{ allowFontScaling: false }}
        />
      )}
    </Touchable>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
    outlined: {
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: radii.card,
      backgroundColor: palette.card,
    },
    badgeContainer: { position: 'absolute', top: 2, right: 2 },
    badge: {
      minWidth: 20,
      height: 20,
      borderWidth: 0,
      borderRadius: radii.pill,
      backgroundColor: palette.accent,
    },
    badgeText: { ...typography.captionStrong, color: palette.onAccent },
  });

export default IconButton;
