import { RefreshControl } from 'react-native';
import { useSingleFlight } from '../Hooks/useSingleFlight';
import { useTheme } from '../Hooks/useTheme';

/** A RefreshControl that spins until the promise returned by `onRefresh` settles. */
const PullToRefresh = ({ onRefresh, ...controlProps }) => {
  const { palette } = useTheme();
  const [handleRefresh, isRefreshing] = useSingleFlight(onRefresh);

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.link}
      colors={[palette.link]}
      progressBackgroundColor={palette.card}
      {...controlProps}
    />
  );
};

export default PullToRefresh;
