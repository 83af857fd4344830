import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../Control/Button';
import FloatingButton from '../../Control/FloatingButton';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { selectIsAdmin } from '../../Redux/selectors';
import { useNotificationBell } from '../Notifications/useNotificationBell';
import UndoBar from './Control/UndoBar';
import NoTickets from './Page/NoTickets';
import TicketCardList from './Page/TicketCardList';
import TicketFilters from './Page/TicketFilters';
import { useTicketDeletion } from './useTicketDeletion';
import { useTicketList } from './useTicketList';
import { useTicketSelection } from './useTicketSelection';

const INITIAL_FILTERS = { tab: 'mine', status: null, searchText: '' };

// A search covers every tab, as a caller's ticket could be in any of them.
function toListQuery({ tab, status, searchText }, isAdmin) {
  const q = searchText.trim();
  const allowedTab = tab === 'all' && !isAdmin ? 'mine' : tab;
  return q ? { q, status } : { tab: allowedTab, status };
}

const TicketListScreen = ({ navigation }) => {
  const isAdmin = useSelector(selectIsAdmin);
  const bell = useNotificationBell();
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const query = toListQuery(filters, isAdmin);
  const list = useTicketList(query);
  const { deletedIds, confirmAndDelete, undoDeletion, dismissUndo } =
    useTicketDeletion();
  const tickets = useMemo(
    () => list.tickets.filter(({ id }) => !deletedIds.includes(id)),
    [list.tickets, deletedIds],
  );
  const { isSelecting, selectedIds, toggleTicket, stopSelecting } =
    useTicketSelection(tickets);

  const changeFilters = changes =>
    setFilters(current => ({ ...current, ...changes }));

  const openTicket = useCallback(
    ({ id }) => navigation.navigate('TicketDetail', { ticketId: id }),
    [navigation],
  );

  const deleteSelected = async () => {
    if (await confirmAndDelete(selectedIds)) {
      stopSelecting();
    }
  };

  const headerProps = isSelecting
    ? {
        title: `${selectedIds.length} selected`,
        leading: 'close',
        onLeadingPress: stopSelecting,
      }
    : { title: 'Tickets', actions: [bell] };

  const footer = isSelecting ? (
    <Button
      title={`Delete ${selectedIds.length}`}
      icon="trash-can-outline"
      variant="danger"
      isDisabled={selectedIds.length === 0}
      onPress={deleteSelected}
    />
  ) : (
    deletedIds.length > 0 && (
      <UndoBar
        ticketCount={deletedIds.length}
        onUndo={undoDeletion}
        onDismiss={dismissUndo}
      />
    )
  );

  return (
    <Screen
      {...headerProps}
      banner={<SyncBanner />}
      toolbar={
        <TicketFilters {...filters} tab={query.tab} onChange={changeFilters} />
      }
      footer={footer}
      isScrollable={false}
    >
      <TicketCardList
        list={{ ...list, tickets }}
        empty={
          <NoTickets
            {...query}
            onClearFilter={() => changeFilters({ status: null })}
          />
        }
        hasFloatingButton
        showsAssignee={query.tab === 'all' || Boolean(query.q)}
        selectedIds={isSelecting ? selectedIds : undefined}
        onPress={isSelecting ? toggleTicket : openTicket}
        onLongPress={isAdmin ? toggleTicket : undefined}
      />
      {!isSelecting && (
        <FloatingButton
          label="New ticket"
          onPress={() => navigation.navigate('NewTicket')}
        />
      )}
    </Screen>
  );
};

export default TicketListScreen;
