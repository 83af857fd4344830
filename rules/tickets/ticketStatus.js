export const STATUS_LABELS = {
  new: 'New',
  open: 'Open',
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  awaiting_customer: 'Awaiting customer',
  resolved: 'Resolved',
  closed: 'Closed',
};

export const STATUSES = Object.keys(STATUS_LABELS);

export function isActiveStatus(status) {
  return status !== 'resolved' && status !== 'closed';
}

function hasInvoiceWithStatus(invoices, status) {
  return invoices.some(invoice => invoice.status === status);
}

export function hasUnpaidInvoice(invoices) {
  return hasInvoiceWithStatus(invoices, 'sent');
}

/** Whether a user may choose `status` for a ticket that is in another status. */
export function canMoveToStatus(ticket, status) {
  switch (status) {
    case 'open':
      return true;
    case 'in_progress':
      return ticket.status === 'open' || ticket.status === 'scheduled';
    case 'scheduled':
    case 'awaiting_customer':
    case 'resolved':
      return isActiveStatus(ticket.status);
    case 'closed':
      return ticket.status === 'resolved' && !hasUnpaidInvoice(ticket.invoices);
    default:
      return false;
  }
}

/** The statuses that the picker lists, the current one included. */
export function getStatusOptions(ticket) {
  return STATUSES.filter(
    status => status === ticket.status || canMoveToStatus(ticket, status),
  );
}

/** The automatic moves that follow a change of assignee or booking. */
export function getStatusAfterFieldChanges(ticket, changes) {
  const { scheduledStart } = { ...ticket, ...changes };

  if (ticket.status === 'new' && changes.assigneeId) {
    return scheduledStart ? 'scheduled' : 'open';
  }
  if (ticket.status === 'open' && changes.scheduledStart) {
    return 'scheduled';
  }
  if (ticket.status === 'scheduled' && !scheduledStart) {
    return 'open';
  }
  return ticket.status;
}

export function getStatusAfterReply(status, awaitCustomer) {
  return awaitCustomer && isActiveStatus(status) ? 'awaiting_customer' : status;
}

export function getStatusAfterInboundMessage(status) {
  return status === 'awaiting_customer' || !isActiveStatus(status)
    ? 'open'
    : status;
}

/**
 * A resolved ticket closes once it has sent invoices and all of them are paid.
 * A closed one returns to resolved when money is owed again.
 */
export function getStatusAfterSettlement(status, invoices) {
  if (status === 'closed' && hasUnpaidInvoice(invoices)) {
    return 'resolved';
  }
  const shouldClose =
    status === 'resolved' &&
    hasInvoiceWithStatus(invoices, 'paid') &&
    !hasUnpaidInvoice(invoices);
  return shouldClose ? 'closed' : status;
}
