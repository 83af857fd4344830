import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLastSeen } from './useLastSeen';

/**
 * Like useServerData, for a `definePagedRead` endpoint. `data` is the items of
 * the pages loaded so far. Only the first page is kept for offline use.
 */
export const useServerList = (endpoint, args, options = {}) => {
  const { isCached = true, skip = false } = options;
  const isFocused = useIsFocused();
  // Reading apart from subscribing keeps the pages, and the scroll position, while unfocused.
  const { currentData, error, hasNextPage, isFetching, isFetchingNextPage } =
    endpoint.useInfiniteQueryState(args, { skip });
  const { refetch, fetchNextPage } = endpoint.useInfiniteQuerySubscription(
    args,
    { skip: skip || (isCached && !isFocused) },
  );
  const firstPage = useLastSeen({
    endpoint,
    args,
    freshData: currentData?.pages[0],
    error,
    isCached,
  });

  const data = useMemo(
    () =>
      firstPage &&
      (currentData?.pages ?? [firstPage]).flatMap(page => page.items),
    [currentData, firstPage],
  );

  const loadMore = () => {
    if (hasNextPage && isFocused && !isFetching) {
      fetchNextPage();
    }
  };

  return {
    data,
    error,
    refetch,
    loadMore,
    hasMore: hasNextPage,
    isLoading: !skip && data === undefined && !error,
    isLoadingMore: isFetchingNextPage,
  };
};
