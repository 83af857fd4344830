import { randomUUID } from 'node:crypto';

/** Creates a ticket as `user`, for a new customer unless `fields.customerId` is given. */
export function createTicket(user, { customer, ...fields } = {}) {
  return user.post('/tickets', {
    subject: 'No hot water',
    enquiry: 'The taps run cold.',
    customer: fields.customerId
      ? undefined
      : {
          name: 'Harbour Dental',
          email: `${randomUUID()}@customer.example`,
          phone: '0491 570 006',
          siteAddress: '12 Sample St',
          suburb: 'Balmain',
          ...customer,
        },
    ...fields,
  });
}

/** Moves a ticket through `statuses`, one request each, and resolves to the last response. */
export async function moveTicket(user, ticket, ...statuses) {
  let currentTicket = ticket;
  for (const status of statuses) {
    currentTicket = await user.patch(`/tickets/${ticket.id}`, {
      status,
      fromStatus: currentTicket.status,
    });
  }
  return currentTicket;
}
