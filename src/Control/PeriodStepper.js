import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';

/** A period's `label` between buttons named "Previous `unit`" and "Next `unit`". */
const PeriodStepper = ({ label, unit = 'week', onPrevious, onNext }) => (
  <View style={styles.row}>
    <IconButton
      isRepeatable
      icon="chevron-left"
      label={`Previous ${unit}`}
      onPress={onPrevious}
    />
    <AppText
      aria-live="polite"
      variant="bodyStrong"
      align="center"
      style={styles.label}
    >
      {label}
    </AppText>
    <IconButton
      isRepeatable
      icon="chevron-right"
      label={`Next ${unit}`}

      onPress={onNext}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});

export default PeriodStepper;
