import { useIsFocused } from '@react-navigation/native';
import { useLastSeen } from './useLastSeen';

/**
 * Reads a `defineRead` endpoint. `data` is what was last seen, at once, and is
 * refetched when the screen gains focus and after every write or sync.
 * Options are RTK Query's, and `isCached: false` for data that must be current.
 */
export const useServerData = (endpoint, args, options = {}) => {
  const { isCached = true, skip = false, ...queryOptions } = options;
  const isFocused = useIsFocused();
  const { currentData, error, refetch } = endpoint.useQuery(args, {
    ...queryOptions,
    skip: skip || (isCached && !isFocused),
  });
  const data = useLastSeen({
    endpoint,
    args,
    freshData: currentData,
    error,
    isCached,
  });

  return {
    data,
    error,
    refetch,
    isLoading: !skip && data === undefined && !error,
  };
};
