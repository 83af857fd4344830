import { canAssignTicket } from '../permissions.js';
import { RuleError } from '../RuleError.js';
import { VISIT_ORDER_MESSAGE } from './booking.js';
import {
  STATUS_LABELS,
  canMoveToStatus,
  getStatusAfterFieldChanges,
  getStatusAfterSettlement,
} from './ticketStatus.js';

export function createEditConflictError() {
  return new RuleError('edit_conflict', 'Updated by another user', 409);
}

function hasConflict(currentValue, fromValue, requestedValue) {
  return (
    fromValue !== undefined &&
    requestedValue !== undefined &&
    currentValue !== fromValue &&
    currentValue !== requestedValue
  );
}

function assertValidBooking({ scheduledStart, scheduledEnd }) {
  if (scheduledEnd && !(scheduledStart && scheduledStart < scheduledEnd)) {
    throw new RuleError('invalid_booking', VISIT_ORDER_MESSAGE);
  }
}

function assertStatusMove(ticket, status) {
  if (status === 'scheduled' && !ticket.scheduledStart) {
    throw new RuleError('booking_required', 'Book a time for the visit first');
  }
  if (status === ticket.status || canMoveToStatus(ticket, status)) {
    return;
  }
  throw new RuleError(
    'invalid_status_move',
    status === 'closed' && ticket.status === 'resolved'
      ? 'This ticket closes when its invoices are paid'
      : `A ticket can’t go from ${STATUS_LABELS[ticket.status]} to ${STATUS_LABELS[status]}`,
  );
}

/**
 * The field values that `edit` gives `ticket`, automatic status moves included.
 * `ticket.invoices` is read only when `edit.status` is resolved or closed.
 * Throws a RuleError for an edit that is refused.
 */
export function getTicketChanges(user, ticket, edit) {
  const { status, fromStatus, fromAssigneeId, ...changes } = edit;

  if (
    hasConflict(ticket.status, fromStatus, status) ||
    hasConflict(ticket.assigneeId, fromAssigneeId, changes.assigneeId)
  ) {
    throw createEditConflictError();
  }
  if (
    changes.assigneeId !== undefined &&
    !canAssignTicket(user, ticket, changes.assigneeId)
  ) {
    throw new RuleError(
      'forbidden',
      'Take this ticket before you pass it on',
      403,
    );
  }

  if (changes.scheduledStart === null) {
    changes.scheduledEnd = null;
  }
  assertValidBooking({ ...ticket, ...changes });

  changes.status = getStatusAfterFieldChanges(ticket, changes);
  if (status !== undefined && status !== ticket.status) {
    assertStatusMove({ ...ticket, ...changes }, status);
    changes.status = getStatusAfterSettlement(status, ticket.invoices);
  }
  return changes;
}

/** The fields of a new ticket. Its site address starts as a copy of the customer's. */
export function buildNewTicket(input, customer, now) {
  const site =
    [input, input.customer].find(
      source => source?.siteAddress || source?.suburb,
    ) ?? customer;
  const assigneeId = input.assigneeId ?? null;

  return {
    id: input.id,
    customerId: customer.id,
    subject: input.subject,
    enquiry: input.enquiry ?? '',
    status: getStatusAfterFieldChanges({ status: 'new' }, { assigneeId }),
    priority: input.priority ?? 'normal',
    assigneeId,
    siteAddress: site.siteAddress ?? '',
    suburb: site.suburb ?? '',
    scheduledStart: null,
    scheduledEnd: null,
    duplicateOfId: null,
    deleted: false,
    createdAt: now,
    updatedAt: now,
    lastActivityAt: now,
  };
}
