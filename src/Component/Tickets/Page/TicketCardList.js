import { MINUTE_MS } from '@kelpie/rules/duration';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import DataList from '../../../Control/DataList';
import EmptyState from '../../../Control/EmptyState';
import Spinner from '../../../Control/Spinner';
import { synchronize } from '../../../Controller/Sync/synchronize';
import { useNow } from '../../../Hooks/useNow';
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
      data={list.tickets}
      renderItem={({ item }) => (
        <TicketCard
          ticket={item}
          nowMs={nowMs}
          isSelected={selectedIds?.includes(item.id)}
          {...cardProps}
        />
      )}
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
