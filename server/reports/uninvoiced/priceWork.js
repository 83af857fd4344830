import { priceMinutes } from '@kelpie/rules/lineItems';

/**
 * Replaces a row's `entryMinutes` with their total `minutes`, and the
 * `subtotalCents` of an invoice that has a line for each entry.
 */
export function priceWork({ entryMinutes, ...row }, { hourlyRateCents }) {
  return {
    ...row,
    minutes: entryMinutes.reduce((total, minutes) => total + minutes, 0),
    subtotalCents: entryMinutes.reduce(
      (total, minutes) => total + priceMinutes(minutes, hourlyRateCents),
      0,
    ),
  };
}
