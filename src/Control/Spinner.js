import { ActivityIndicator } from 'react-native';
import { useTheme } from '../Hooks/useTheme';

/** The platform's activity indicator. `color` is a palette key or a colour value. */
const Spinner = ({ label = 'Loading', color = 'link', ...indicatorProps }) => {
  const { palette } = useTheme();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      color={palette[color] ?? color}
      {...indicatorProps}
    />
  );
};

export default Spinner;
