import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getCustomer } from '../../API/CustomerAPI';
import { useServerData } from '../../Hooks/useServerData';
import { selectTickets } from '../../Redux/ticketSelectors';

// A ticket without a number is unsent, and so the newest.
const getSortNumber = ticket => ticket.number ?? Number.MAX_SAFE_INTEGER;

function mergeHistory(customerId, serverCustomer, heldTickets) {
  const ownTickets = heldTickets.filter(
    ({ customer }) => customer.id === customerId,
  );
  const heldNumbers = new Set(heldTickets.map(ticket => ticket.number));
  const otherTickets = (serverCustomer?.tickets ?? []).filter(
    ({ number }) => !heldNumbers.has(number),
  );
  const customer = ownTickets[0]?.customer ?? serverCustomer;

  return (
    customer && {
      ...customer,
      tickets: [...ownTickets, ...otherTickets].sort(
        (left, right) => getSortNumber(right) - getSortNumber(left),
      ),
    }
  );
}

/** A query for a customer with their `tickets`. Until the server answers, `isPartial` data has only the held ones. */
export const useCustomer = customerId => {
  const heldTickets = useSelector(selectTickets);
  const query = useServerData(getCustomer, { customerId });
  const data = useMemo(
    // The server answers with the survivor of a merged customer.
    () => mergeHistory(query.data?.id ?? customerId, query.data, heldTickets),
    [customerId, query.data, heldTickets],
  );

  return { ...query, data, isPartial: query.data === undefined };
};
