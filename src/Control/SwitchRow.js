import { Switch } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../Hooks/useTheme';
import ListRow from './ListRow';

/** An on/off setting. The whole row is the tap target. */
const SwitchRow = ({ label, hint, icon, value, onChange, style }) => {
  const { palette } = useTheme();
  const isOn = Boolean(value);

  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      icon={icon}
      title={label}
      subtitle={hint}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      style={style}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            color={palette.onPrimary}
            trackColor={{ false: palette.outline, true: palette.primary }}
            ios_backgroundColor={palette.outline}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

export default SwitchRow;
