import { buildNewTicket } from '@kelpie/rules/tickets/ticketEdit';
import {
  notifyAssignment,
  notifyUnassignedTicket,
} from '../notifications/ticketNotifications.js';
import { assertAssignable } from './assignee.js';
import { recordOtherPhone, resolveCustomer } from './ticketCustomer.js';
import { insertTicket } from './ticketQueries.js';

/** Opens a ticket for `customer` and notifies its assignee, or else everyone. */
export async function createTicket(context, input, customer) {
  const ticket = await insertTicket(
    context.db,
    buildNewTicket(input, customer, context.now),
  );

  if (ticket.assigneeId) {
    await notifyAssignment(context, ticket);
  } else {
    await notifyUnassignedTicket(context, ticket);
  }
  return ticket;
}

/** Opens a ticket that a user entered, for an existing customer or a new one. */
export async function createTicketFromInput(context, input) {
  if (input.assigneeId) {
    await assertAssignable(context.db, input.assigneeId);
  }
  const customer = await resolveCustomer(context, input);
  const ticket = await createTicket(context, input, customer);
  await recordOtherPhone(context, ticket, customer, input.customer);
  return ticket;
}
