import { searchPriceItems } from '@kelpie/rules/priceList';
import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

const NO_PRICE_ITEMS = [];

const selectPriceItems = state =>
  state.list.priceItems?.value ?? NO_PRICE_ITEMS;

/** The price list's items that match `query`. The search is deferred, so typing never waits for a long list. */
export const usePriceSearch = query => {
  const priceItems = useSelector(selectPriceItems);
  const deferredQuery = useDeferredValue(query);

  return useMemo(
    () => searchPriceItems(priceItems, deferredQuery),
    [priceItems, deferredQuery],
  );
};
