import { getPhoneDigits } from '@kelpie/rules/customers/phone';
import { findOrCreateCustomer } from '../customers/customerMatching.js';
import { getVisibleCustomer } from '../customers/customerQueries.js';
import { insertEvents } from './ticketEvents.js';

/** The customer that a request names, by `customerId` or by the details in `customer`. */
export function resolveCustomer(context, { customerId, customer }) {
  return customerId
    ? getVisibleCustomer(context, customerId)
    : findOrCreateCustomer(context, customer);
}

/** A matched customer keeps their stored phone, so a different entered one goes on the timeline. */
export async function recordOtherPhone(
  context,
  ticket,
  customer,
  { name, phone } = {},
) {
  if (phone && getPhoneDigits(phone) !== getPhoneDigits(customer.phone)) {
    await insertEvents(context, [
      { ticketId: ticket.id, field: 'contact', toValue: `${name}, ${phone}` },
    ]);
  }
}
