import { Bar } from 'react-native-progress';
import { useTheme } from '../Hooks/useTheme';

/** A full-width bar. `progress` is from 0 to 1; `label` is its accessible name. */
const ProgressBar = ({ progress, label }) => {
  const { palette } = useTheme();

  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      progress={progress}
      width={null}
      height={6}
      borderWidth={0}
      color={palette.link}
      unfilledColor={palette.line}
    />
  );
};

export default ProgressBar;
