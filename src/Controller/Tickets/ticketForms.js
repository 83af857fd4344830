import {
  newTicketSchema,
  ticketEditSchema,
} from '@kelpie/rules/tickets/ticketSchemas';
import { z } from 'zod';
import { getChangedFields } from '@kelpie/rules/getChangedFields';
import { queueOperation } from '../Outbox/queueOperation';
import { queueTicketEdit } from './ticketEdits';

export const EMPTY_CONTACT = { name: '', phone: '', email: '' };

function toRequestBody({ chosenCustomer, customer, ...fields }) {
  if (!chosenCustomer) {
    return { ...fields, customer };
  }
  // The customer of an unsent ticket has no id yet.
  return { ...fields, customerId: chosenCustomer.id ?? undefined };
}

export const newTicketFormSchema = z.preprocess(toRequestBody, newTicketSchema);
export const editTicketFormSchema = z.preprocess(
  toRequestBody,
  ticketEditSchema,
);

// A new customer's own address starts as the site of their first job.
function addCustomerSite(body) {
  const { customer, siteAddress, suburb } = body;
  return customer
    ? { ...body, customer: { ...customer, siteAddress, suburb } }
    : body;
}

export function queueNewTicket(body, chosenCustomer) {
  return queueOperation({
    type: 'createTicket',
    ticketId: body.id,
    body: addCustomerSite(body),
    meta: { customer: chosenCustomer },
  });
}

export const queueChangedFields =
  (ticket, body, chosenCustomer) => async dispatch => {
    const changes = getChangedFields(ticket, addCustomerSite(body));
    if (Object.keys(changes).length > 0) {
      const meta = changes.customerId ? { customer: chosenCustomer } : {};
      await dispatch(queueTicketEdit(ticket, changes, meta));
    }
  };
