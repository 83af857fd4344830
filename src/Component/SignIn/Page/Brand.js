import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../../Control/AppText';
import { HEADER_HEIGHT } from '../../../Control/Header';
import IconButton from '../../../Control/IconButton';
import Logo from '../../../Control/Logo';
import { spacing } from '../../../Themes';

const FULL_SIZE_MIN_HEIGHT = 220;
const COMPACT_LOGO_SIZE = 36;

/** Fills the space above the form, and shrinks to one line when the keyboard takes that space. */
const Brand = ({ onBack }) => {
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);
  const isCompact = height < FULL_SIZE_MIN_HEIGHT * fontScale;

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.area}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.brand,
          isCompact && styles.compact,
        ]}
      >
        <Logo size={isCompact ? COMPACT_LOGO_SIZE : undefined} />
        <AppText variant={isCompact ? 'title' : 'display'} color="onPrimary">
          Kelpie
        </AppText>
        {!isCompact && (
          <AppText color="onPrimaryMuted">From first call to paid</AppText>
        )}
      </View>
      {onBack && (
        <IconButton
          icon="chevron-left"
          label="Back"
          size={30}
          color="onPrimary"
          onPress={onBack}
          style={styles.back}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexBasis: HEADER_HEIGHT },
  brand: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  compact: { flexDirection: 'row' },
  back: { alignSelf: 'flex-start', margin: spacing.xs },
});

export default Brand;
