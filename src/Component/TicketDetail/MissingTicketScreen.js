import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../Control/EmptyState';
import QueryState from '../../Control/QueryState';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { refreshTicket } from '../../Controller/Sync/synchronize';
import { selectIsOnline } from '../../Redux/selectors';

/** Stands in for a ticket that the phone doesn't hold: fetches it, or says why it can't be shown. */
const MissingTicketScreen = ({ ticketId }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({});

  const fetchTicket = useCallback(async () => {
    try {
      await dispatch(refreshTicket(ticketId));
      setResult({ data: null });
    } catch (error) {
      setResult({ error });
    }
  }, [dispatch, ticketId]);

  useEffect(() => {
    fetchTicket();
  }, [fetchTicket, isOnline]);

  return (
    <Screen title="Ticket" banner={<SyncBanner />}>
      <QueryState
        query={{ ...result, refetch: fetchTicket }}
        errorTitle="This ticket isn’t on this phone"
      >
        {() => (
          <EmptyState
            icon="clipboard-off-outline"
            title="This ticket is no longer available"
            message="It was deleted, or it’s now assigned to someone else."
            action={{
              title: 'Back to tickets',
              onPress: () => navigation.popTo('Home', { screen: 'Tickets' }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default MissingTicketScreen;
