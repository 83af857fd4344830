import { priceLine, priceMinutes } from '@kelpie/rules/billing/lineItems';
import { sumCents } from '@kelpie/rules/billing/money';
import { sumMinutes } from '@kelpie/rules/time/timesheet';

/** Prices a ticket's uninvoiced work as its invoice would, before GST. A quote replaces time and parts. */
export function priceWork({ entryMinutes, parts, ...ticket }, business) {
  const timeLines = (entryMinutes ?? []).map(minutes => ({
    minutes,
    amountCents: priceMinutes(minutes, business.hourlyRateCents),
  }));
  const partLines = (parts ?? []).map(priceLine);

  return {
    ...ticket,
    minutes: sumMinutes(timeLines, 'minutes'),
    partCount: partLines.length,
    subtotalCents: ticket.quotedCents ?? sumCents([...timeLines, ...partLines]),
  };
}
