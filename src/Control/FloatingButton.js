import { StyleSheet } from 'react-native';
import { useStyles } from '../Hooks/useStyles';
import { radii, shadows, spacing } from '../Themes';
import Icon from './Icon';
import Touchable from './Touchable';

const SIZE = 60;

export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * spacing.lg;

/** The round button over a list's bottom right corner. `label` is its accessible name. */
const FloatingButton = ({ label, onPress }) => {
  const styles = useStyles(createStyles);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="plus" size={28} color="onAccent" />
    </Touchable>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      width: SIZE,
      height: SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.accent,
      boxShadow: shadows.floating,
    },
  });

export default FloatingButton;
