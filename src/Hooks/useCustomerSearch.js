import {
  matchesCustomer,
  MAX_SEARCH_LENGTH,
  parseSearchQuery,
} from '@kelpie/rules/tickets/search';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listCustomers } from '../API/CustomerAPI';
import { selectHeldCustomers } from '../Redux/ticketListSelectors';
import { useServerSearch } from './useServerSearch';

/** The customers that match `text`: those on held tickets at once, then the server's. */
export const useCustomerSearch = text => {
  const q = text.trim().slice(0, MAX_SEARCH_LENGTH);
  const heldCustomers = useSelector(selectHeldCustomers);
  const { data, ...search } = useServerSearch(listCustomers, { q });

  const customers = useMemo(() => {
    if (!q) {
      return [];
    }
    const terms = parseSearchQuery(q);
    const heldMatches = heldCustomers.filter(customer =>
      matchesCustomer(customer, terms),
    );
    const heldIds = new Set(heldMatches.map(({ id }) => id));
    return [
      ...heldMatches,
      ...(data ?? []).filter(({ id }) => !heldIds.has(id)),
    ];
  }, [heldCustomers, data, q]);

  return { ...search, customers };
};
