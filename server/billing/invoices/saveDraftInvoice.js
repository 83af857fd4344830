import { assertBusinessSetUp } from '@kelpie/rules/billing/invoice';
import {
  assertValidLines,
  buildTimeLine,
  calculateTotals,
  priceLine,
} from '@kelpie/rules/billing/lineItems';
import {
  assertPartNotInvoiced,
  buildPartLine,
} from '@kelpie/rules/billing/parts';
import { RuleError } from '@kelpie/rules/RuleError';
import { getBusiness } from '../../business/businessQueries.js';
import { errors } from '../../errors.js';
import { getRecord } from '../account/accountAccess.js';
import { upsertDraftInvoice } from './invoiceQueries.js';

export function getInvoiceableEntry(ticket, entryId) {
  const entry = getRecord(ticket.timeEntries, entryId, 'time entry');
  if (entry.invoiceId) {
    const { number } = getRecord(ticket.invoices, entry.invoiceId, 'invoice');
    throw new RuleError(
      'time_already_invoiced',
      `Some of this time is already on ${number}`,
      409,
    );
  }
  if (!entry.billable) {
    throw new RuleError(
      'time_not_billable',
      'Some of this time isn’t billable',
    );
  }
  return entry;
}

/** A draft reserves no time, part or number, so abandoning it costs nothing. */
export async function saveDraftInvoice({ db, now }, ticket, input) {
  const business = await getBusiness(db);
  const timeLines = [...new Set(input.timeEntryIds)]
    .map(entryId => getInvoiceableEntry(ticket, entryId))
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start))
    .map(entry => buildTimeLine(entry, business));
  const parts = [...new Set(input.partIds)].map(partId =>
    getRecord(ticket.parts, partId, 'part'),
  );
  parts.forEach(assertPartNotInvoiced);
  const lines = [
    ...timeLines,
    ...parts.map(buildPartLine),
    ...input.lines.map(priceLine),
  ];

  assertBusinessSetUp(business, lines);
  assertValidLines(lines);

  const draft = await upsertDraftInvoice(db, {
    id: input.id,
    ticketId: ticket.id,
    lines,
    ...calculateTotals(lines),
    createdAt: now,
  });
  if (!draft) {
    throw errors.alreadyExists();
  }
  return draft;
}
