import { canSeeTicket } from '@kelpie/rules/permissions';
import {
  createEditConflictError,
  getTicketChanges,
} from '@kelpie/rules/tickets/ticketEdit';
import { isActiveStatus } from '@kelpie/rules/tickets/ticketStatus';
import { assertAssignable } from './assignee.js';
import { assertTicketVisible, wasRecentlyVisible } from './ticketAccess.js';
import { recordOtherPhone, resolveCustomer } from './ticketCustomer.js';
import { findTicket, listInvoiceStatuses } from './ticketQueries.js';
import { updateTicket } from './updateTicket.js';

// The second of two takers can no longer see the ticket, yet needs to know why.
async function wasTakenByAnotherUser(context, ticket, edit) {
  return (
    ticket?.deleted === false &&
    edit.fromAssigneeId === null &&
    !canSeeTicket(context.user, ticket) &&
    (await wasRecentlyVisible(context, ticket))
  );
}

export async function editTicket(context, ticketId, input) {
  const { customer: enteredCustomer, ...edit } = input;
  const { db, user } = context;

  const ticket = await findTicket(db, ticketId);
  if (await wasTakenByAnotherUser(context, ticket, edit)) {
    throw createEditConflictError();
  }
  assertTicketVisible(user, ticket);

  const isFinishing = edit.status && !isActiveStatus(edit.status);
  const invoices = isFinishing ? await listInvoiceStatuses(db, ticketId) : [];
  const changes = getTicketChanges(user, { ...ticket, invoices }, edit);

  if (changes.assigneeId && changes.assigneeId !== ticket.assigneeId) {
    await assertAssignable(db, changes.assigneeId);
  }
  if (edit.customerId || enteredCustomer) {
    const customer = await resolveCustomer(context, input);
    await recordOtherPhone(context, ticket, customer, enteredCustomer);
    changes.customerId = customer.id;
  }
  return updateTicket(context, ticket, changes, edit.status ?? ticket.status);
}
