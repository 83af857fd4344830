import { StyleSheet, View } from 'react-native';
import Icon from '../../../Control/Icon';
import Spinner from '../../../Control/Spinner';
import Touchable from '../../../Control/Touchable';
import { useSingleFlight } from '../../../Hooks/useSingleFlight';
import { useStyles } from '../../../Hooks/useStyles';
import { radii, spacing } from '../../../Themes';

const ShutterButton = ({ isDisabled, onPress }) => {
  const styles = useStyles(createStyles);
  const [handlePress, isPending] = useSingleFlight(onPress);

  return (
    <Touchable
      aria-label="Shutter"
      isDisabled={isDisabled}
      onPress={() => handlePress()}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isPending ? (
          <Spinner aria-hidden color="onPrimary" />
        ) : (
          <Icon name="camera" size={28} color="onPrimary" />
        )}
      </View>
    </Touchable>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    ring: {
      padding: spacing.xs,
      borderWidth: 3,
      borderColor: palette.link,
      borderRadius: radii.pill,
    },
    disc: {
      width: 64,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.primary,
    },
  });

export default ShutterButton;
