import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../Control/Banner';
import DataList from '../../../Control/DataList';
import QueryState from '../../../Control/QueryState';
import { synchronize } from '../../../Controller/Sync/synchronize';
import { useNow } from '../../../Hooks/useNow';
import { selectIsOnline } from '../../../Redux/selectors';
import TicketCard from '../Items/TicketCard';

/** The cards of a useTicketList `list`, or its loading, failed or `empty` state. Other props go to each card. */
const TicketCardList = ({
  list,
  empty,
  selectedIds,
  hasFloatingButton,
  ...cardProps
}) => {
  const dispatch = useDispatch();
  const nowMs = useNow(MINUTE_MS);
  const isOnline = useSelector(selectIsOnline);
  const listRef = useRef(null);
  const isIncomplete = isOnline && list.errorMessage && list.tickets.length > 0;

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [list.queryKey]);

  const refreshTickets = () => dispatch(synchronize());

  const { tickets, isLoading, errorMessage } = list;
  const query = {
    data: isLoading || errorMessage ? undefined : tickets,
    error: errorMessage && { message: errorMessage },
    isLoading,
    refetch: refreshTickets,
  };

  return (
    <DataList
      ref={listRef}
      data={tickets}
      renderItem={({ item }) => (
        <TicketCard
          ticket={item}
          nowMs={nowMs}
          isSelected={selectedIds?.includes(item.id)}
          {...cardProps}
        />
      )}
      header={
        isIncomplete ? (
          <Banner
            isInline
            tone="danger"
            message="Some tickets couldn’t be loaded."
            action={{ title: 'Try again', onPress: refreshTickets }}
          />
        ) : null
      }
      empty={
        <QueryState
          query={query}
          loadingLabel="Loading tickets"
          errorTitle="Couldn’t load tickets"
        >
          {() => empty}
        </QueryState>
      }
      keyboardDismissMode="on-drag"
      hasFloatingButton={hasFloatingButton}
      isLoadingMore={list.isLoadingMore}
      onLoadMore={list.loadMore}
      onRefresh={refreshTickets}
    />
  );
};

export default TicketCardList;
