import { searchPriceItems } from '@kelpie/rules/billing/priceList';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

const NO_PRICE_ITEMS = [];

const selectPriceItems = state =>
  state.list.priceItems?.value ?? NO_PRICE_ITEMS;

/** The price list's items that match `query`. */
export const usePriceSearch = query => {
  const priceItems = useSelector(selectPriceItems);

  // Don't defer `query`: FlashList mutates its state while rendering, so an interrupted render breaks it.
  return useMemo(
    () => searchPriceItems(priceItems, query),
    [priceItems, query],
  );
};
