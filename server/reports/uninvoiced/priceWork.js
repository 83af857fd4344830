import { priceLine, priceMinutes } from '@kelpie/rules/lineItems';
import { sumCents } from '@kelpie/rules/money';
import { sumMinutes } from '@kelpie/rules/timesheet';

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
