import { SECOND_MS } from '@kelpie/rules/dates/duration';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getPayment } from '../../API/CardAPI';
import { useServerData } from '../../Hooks/useServerData';
import { selectIsOnline } from '../../Redux/selectors';
import { syncRequested } from '../../Redux/syncSlice';

const POLLING_INTERVAL_MS = 3 * SECOND_MS;

/**
 * Polls a pending `payment`, and syncs its ticket when the server's version
 * differs. `isReachable` is false while its state can't be read.
 */
export const usePaymentPolling = payment => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const { data: polledPayment = payment, error } = useServerData(
    getPayment,
    { paymentId: payment.id },
    {
      isCached: false,
      pollingInterval: POLLING_INTERVAL_MS,
      skip: !isOnline || !isFocused,
    },
  );
  const { status, declined } = polledPayment;

  useEffect(() => {
    if (status !== payment.status || declined !== payment.declined) {
      dispatch(syncRequested());
    }
  }, [dispatch, status, declined, payment.status, payment.declined]);

  return { isReachable: isOnline && !error };
};
