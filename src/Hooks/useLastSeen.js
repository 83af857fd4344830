import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isRefusal } from '../API/ApiError';
import { saveLastSeen } from '../Controller/lastSeen';

/**
 * Returns `freshData`, or else what this read last gave, even before a restart.
 * A refusal, such as a 404, discards both.
 */
export const useLastSeen = ({ endpoint, args, freshData, error, isCached }) => {
  const dispatch = useDispatch();
  const key = `${endpoint.name} ${JSON.stringify(args ?? {})}`;
  const lastSeenData = useSelector(state => state.lastSeen[key]);
  const isRefused = Boolean(error) && isRefusal(error);

  useEffect(() => {
    if (isRefused) {
      dispatch(saveLastSeen(key, undefined));
    } else if (isCached && freshData !== undefined) {
      dispatch(saveLastSeen(key, freshData));
    }
  }, [dispatch, key, freshData, isRefused, isCached]);

  return isRefused ? undefined : (freshData ?? lastSeenData);
};
