import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../Control/Banner';
import DataList from '../../../Control/DataList';
import EmptyState from '../../../Control/EmptyState';
import Spinner from '../../../Control/Spinner';
import { synchronize } from '../../../Controller/Sync/synchronize';
import { useNow } from '../../../Hooks/useNow';
import { selectIsOnline } from '../../../Redux/selectors';
import { spacing } from '../../../Themes';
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

  const renderPlaceholder = () => {
    if (list.isLoading) {
      return (
        <Spinner label="Loading tickets" size="large" style={styles.spinner} />
      );
    }
    return list.errorMessage ? (
      <EmptyState
        icon="cloud-alert-outline"
        tone="danger"
        title="Couldn’t load tickets"
        message={list.errorMessage}
        action={{
          title: 'Try again',
          icon: 'refresh',
          onPress: refreshTickets,
        }}
      />
    ) : (
      empty
    );
  };

  return (
    <DataList
      ref={listRef}
      data={list.tickets}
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
      empty={renderPlaceholder()}
      keyboardDismissMode="on-drag"
      hasFloatingButton={hasFloatingButton}
      isLoadingMore={list.isLoadingMore}
      onLoadMore={list.loadMore}
      onRefresh={refreshTickets}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});

export default TicketCardList;
