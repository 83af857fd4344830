import { StyleSheet, View } from 'react-native';
import BarButton from '../../../Control/BarButton';
import { formatCount } from '@kelpie/rules/formatCount';
import ShutterButton from '../Control/ShutterButton';

const FLASH_MODES = {
  auto: { title: 'Flash auto', icon: 'flash-auto', nextMode: 'on' },
  on: { title: 'Flash on', icon: 'flash', nextMode: 'off' },
  off: { title: 'Flash off', icon: 'flash-off', nextMode: 'auto' },
};

/** `flashMode` is null for a camera with no flash. */
const CaptureControls = ({
  isReady,
  flashMode,
  photoCount,
  onFlashModeChange,
  onCapture,
  onReview,
}) => {
  const flash = FLASH_MODES[flashMode];

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {flash && (
          <BarButton
            icon={flash.icon}
            title={flash.title}
            onPress={() => onFlashModeChange(flash.nextMode)}
          />
        )}
      </View>
      <ShutterButton isDisabled={!isReady} onPress={onCapture} />
      <View style={styles.side}>
        {photoCount > 0 && (
          <BarButton
            icon="image-multiple-outline"
            title={formatCount(photoCount, 'photo')}
            onPress={onReview}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, flexDirection: 'row' },
});

export default CaptureControls;
