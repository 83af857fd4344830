import sumBy from 'lodash/sumBy';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../Hooks/useTheme';

const BAR_HEIGHT = 16;

/**
 * A horizontal bar of `values`, with a segment for each `{ field, color }` of
 * `series`. The full width is `scale`, and a negative value draws nothing.
 */
const StackedBar = ({ series, values, scale, style }) => {
  const { palette } = useTheme();
  const getWidth = ({ field }) => Math.max(values[field], 0);

  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height={BAR_HEIGHT}
        viewBox={`0 0 ${scale} ${BAR_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {series.map((segment, index) => (
          <Rect
            key={segment.field}
            x={sumBy(series.slice(0, index), getWidth)}
            width={getWidth(segment)}
            height={BAR_HEIGHT}
            fill={palette[segment.color]}
          />
        ))}
      </Svg>
    </View>
  );
};

export default StackedBar;
