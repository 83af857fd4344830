import { useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { selectIsOnline } from '../Redux/selectors';
import { useServerList } from './useServerList';

const DEBOUNCE_MS = 250;

/** useServerList for `args.q` as it is typed. Nothing is requested offline or for empty text. */
export const useServerSearch = (endpoint, args) => {
  const isOnline = useSelector(selectIsOnline);
  const [debouncedText] = useDebounce(args.q, DEBOUNCE_MS);
  const isEnabled = isOnline && Boolean(args.q);
  const list = useServerList(endpoint, args, {
    isCached: false,
    skip: !isEnabled || debouncedText !== args.q,
  });

  return { ...list, isLoading: isEnabled && !list.data && !list.error };
};
