import {
  createListFilter,
  mergeTicketLists,
} from '@kelpie/rules/tickets/ticketList';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listTickets } from '../../API/TicketAPI';
import { useServerList } from '../../Hooks/useServerList';
import { useServerSearch } from '../../Hooks/useServerSearch';
import {
  selectCurrentUser,
  selectHasSynced,
  selectIsOnline,
  selectSyncErrorMessage,
} from '../../Redux/selectors';
import { selectTickets } from '../../Redux/ticketSelectors';

/** The tickets of a list query: the held ones at once, then any others from the server. */
export const useTicketList = ({ tab, status, q }) => {
  const user = useSelector(selectCurrentUser);
  const heldTickets = useSelector(selectTickets);
  const isOnline = useSelector(selectIsOnline);
  const hasSynced = useSelector(selectHasSynced);
  const syncErrorMessage = useSelector(selectSyncErrorMessage);

  const isWorkingSet = tab !== 'all' && status !== 'closed';
  const pages = useServerList(
    listTickets,
    { tab, status },
    { skip: isWorkingSet || Boolean(q) },
  );
  const searchPages = useServerSearch(listTickets, { tab, status, q });
  const { data: cards, ...serverList } = q ? searchPages : pages;
  const hasMore = isOnline && serverList.hasMore;

  const tickets = useMemo(() => {
    const isListed = createListFilter(user, { tab, status, q });
    return cards
      ? mergeTicketLists({ heldTickets, isListed, cards, hasMore })
      : heldTickets.filter(isListed);
  }, [heldTickets, cards, hasMore, user, tab, status, q]);

  return {
    queryKey: JSON.stringify([tab, status, q]),
    tickets,
    isLoading: serverList.isLoading || (!hasSynced && !syncErrorMessage),
    errorMessage: hasSynced ? serverList.error?.message : syncErrorMessage,
    isLoadingMore:
      serverList.isLoadingMore || (serverList.isLoading && tickets.length > 0),
    loadMore: serverList.loadMore,
  };
};
