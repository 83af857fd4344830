import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../Themes';
import { getRecentTap, subscribeToRecentTap } from '../Utils/recentTap';

/**
 * An invisible view over the point that was just tapped. It takes the second half
 * of a double tap, which would otherwise press whatever the first half put there.
 * Mount it last in the app's root and in each modal.
 */
const DoubleTapGuard = () => {
  const tap = useSyncExternalStore(subscribeToRecentTap, getRecentTap);

  return (
    tap && (
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.guard, { left: tap.pageX, top: tap.pageY }]}
      />
    )
  );
};

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -MIN_TARGET_SIZE / 2,
  },
});

export default DoubleTapGuard;
