import { useState } from 'react';
import { closeAsDuplicate } from '../../API/TicketAPI';
import AppText from '../../Control/AppText';
import EmptyState from '../../Control/EmptyState';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { useCloseScreen } from '../../Hooks/useCloseScreen';
import { useConfirm } from '../../Hooks/useConfirm';
import { useServerWrite } from '../../Hooks/useServerWrite';
import { useSingleFlight } from '../../Hooks/useSingleFlight';
import { useTicket } from '../../Hooks/useTicket';
import {
  formatTicketLabel,
  formatTicketNumber,
} from '../../Utils/formatTicketNumber';
import TicketSearchField from './Control/TicketSearchField';
import TicketCardList from './Page/TicketCardList';
import { useTicketList } from './useTicketList';

/** Finds the original of a ticket, and closes the ticket as its duplicate. */
const DuplicateTicketScreen = ({ route }) => {
  const { ticketId } = route.params;
  const ticket = useTicket(ticketId);
  const closeScreen = useCloseScreen();
  const confirm = useConfirm();
  const requestClosing = useServerWrite(closeAsDuplicate);
  const [searchText, setSearchText] = useState(ticket?.customer.name ?? '');
  const list = useTicketList({ q: searchText.trim() });

  const tickets = list.tickets.filter(
    ({ id, number, duplicateOfId }) =>
      id !== ticketId && number && !duplicateOfId,
  );

  const [chooseOriginal, isClosing] = useSingleFlight(async original => {
    const number = formatTicketNumber(original.number);
    const isConfirmed = await confirm({
      title: `Close as a duplicate of ${number}?`,
      message: `The two tickets will link to each other, and later email goes to ${number}. Notes, photos and time stay where they are.`,
      confirmLabel: 'Close as duplicate',
    });
    if (
      isConfirmed &&
      (await requestClosing({ ticketId, duplicateOfId: original.id }))
    ) {
      closeScreen();
    }
  });

  return (
    <Screen
      title="Close as duplicate"
      subtitle={formatTicketLabel(ticket)}
      banner={<SyncBanner />}
      isScrollable={false}
      toolbar={
        <>
          <AppText>Choose the ticket to keep.</AppText>
          <TicketSearchField value={searchText} onChange={setSearchText} />
        </>
      }
    >
      <TicketCardList
        list={{
          ...list,
          tickets,
          isLoadingMore: list.isLoadingMore || isClosing,
        }}
        empty={
          <EmptyState
            icon="magnify"
            title="No other ticket found"
            message="Search by its number, subject or suburb."
          />
        }
        showsAssignee
        onPress={chooseOriginal}
      />
    </Screen>
  );
};

export default DuplicateTicketScreen;
