import { generateId } from '../../Core/generateId';
import { getChangedFields } from '@kelpie/rules/getChangedFields';
import { queueOperation } from '../Outbox/queueOperation';

/** The fields that name `ticket`, or no ticket, on a timer or a timesheet entry. */
export function getTicketFields(ticket) {
  return {
    ticketId: ticket?.id ?? null,
    ticketNumber: ticket?.number ?? null,
    ticketSubject: ticket?.subject ?? null,
  };
}

/** `values` is `{ start, end, billable, description }`. `ticketId` may be null. */
export function queueTimeEntry(ticketId, values, localRecords) {
  return queueOperation({
    type: 'logTime',
    ticketId,
    body: { id: generateId(), ...values },
    localRecords,
  });
}

function queueEntryChange(type, entry, body) {
  return queueOperation({
    type,
    ticketId: entry.ticketId,
    body,
    meta: { entry },
  });
}

/** Sends only what changed, so a colleague's change to another field survives. */
export function queueTimeCorrection(entry, values) {
  const { start, end } = values;
  const changes = getChangedFields(entry, values);
  // The start and end are only valid as a pair.
  const body =
    changes.start || changes.end ? { ...changes, start, end } : changes;
  return queueEntryChange('correctTime', entry, body);
}

export function queueTimeRemoval(entry) {
  return queueEntryChange('removeTime', entry, {});
}
