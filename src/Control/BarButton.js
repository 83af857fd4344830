import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

// Five titles share the width of a small phone, so they cannot grow further.
const MAX_TITLE_SCALE = 1.1;

/** An icon over a title, for a bar at the bottom of the screen. */
const BarButton = ({ icon, title, isMuted, isLoading, ...touchableProps }) => {
  const color = isMuted ? 'muted' : 'link';

  return (
    <Touchable
      aria-label={title}
      aria-busy={isLoading}
      style={styles.button}
      {...touchableProps}
    >
      {isLoading ? (
        <Spinner aria-hidden style={styles.spinner} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <AppText
        variant={isMuted ? 'caption' : 'captionStrong'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  spinner: { height: 24 },
});

export default BarButton;
