import { getPhoneDigits } from '@kelpie/rules/phone';
import { buildNewTicket } from '@kelpie/rules/ticketEdit';
import { findOrCreateCustomer } from '../customers/customerMatching.js';
import { getVisibleCustomer } from '../customers/customerQueries.js';
import {
  notifyAssignment,
  notifyUnassignedTicket,
} from '../notifications/ticketNotifications.js';
import { assertAssignable } from './assignee.js';
import { insertEvents } from './ticketEvents.js';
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

// A matched customer keeps their stored phone, so a different one goes on the timeline.
async function recordOtherPhone(context, ticket, customer, enteredCustomer) {
  const { name, phone } = enteredCustomer;
  if (phone && getPhoneDigits(phone) !== getPhoneDigits(customer.phone)) {
    await insertEvents(context, [
      { ticketId: ticket.id, field: 'contact', toValue: `${name}, ${phone}` },
    ]);
  }
}

/** Opens a ticket that a user entered, for an existing customer or a new one. */
export async function createTicketFromInput(context, input) {
  if (input.assigneeId) {
    await assertAssignable(context.db, input.assigneeId);
  }
  if (input.customerId) {
    const customer = await getVisibleCustomer(context, input.customerId);
    return createTicket(context, input, customer);
  }

  const customer = await findOrCreateCustomer(context, input.customer);
  const ticket = await createTicket(context, input, customer);
  await recordOtherPhone(context, ticket, customer, input.customer);
  return ticket;
}
