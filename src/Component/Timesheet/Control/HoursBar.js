import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../Hooks/useTheme';
import { SERIES } from '../series';

const BAR_HEIGHT = 16;

/** A day's billable and non-billable time, stacked. The full width is `scaleMinutes`. */
const HoursBar = ({ day, scaleMinutes }) => {
  const { palette } = useTheme();

  return (
    <View aria-hidden style={styles.bar}>
      <Svg
        width="100%"
        height={BAR_HEIGHT}
        viewBox={`0 0 ${scaleMinutes} ${BAR_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {SERIES.map(({ field, color }, index) => (
          <Rect
            key={field}
            x={index === 0 ? 0 : day.billableMinutes}
            width={day[field]}
            height={BAR_HEIGHT}
            fill={palette[color]}
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ bar: { flex: 1 } });

export default HoursBar;
