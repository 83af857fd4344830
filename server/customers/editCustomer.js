import {
  CONTACT_REQUIRED_MESSAGE,
  hasContactDetails,
} from '@kelpie/rules/customers/customerSchemas';
import { canSeeAllCustomers, canSeeTicket } from '@kelpie/rules/permissions';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { errors } from '../errors.js';
import { listCustomerTickets, updateCustomer } from './customerQueries.js';

// The replies and invoices of all the customer's tickets go to their email.
async function assertEmailEditable({ db, user }, customer) {
  if (canSeeAllCustomers(user)) {
    return;
  }
  const tickets = await listCustomerTickets(db, customer.id);
  if (!tickets.every(ticket => canSeeTicket(user, ticket))) {
    throw errors.forbidden(
      'This customer has jobs with other people. Ask an admin to change their email',
    );
  }
}

export async function editCustomer(context, customer, edit) {
  const { db, user } = context;
  const editedCustomer = { ...customer, ...edit };
  if (hasContactDetails(customer) && !hasContactDetails(editedCustomer)) {
    throw errors.invalidInput(CONTACT_REQUIRED_MESSAGE);
  }
  if (editedCustomer.email === customer.email) {
    return updateCustomer(db, customer, edit);
  }

  await assertEmailEditable(context, customer);
  await recordAuditEvent(
    context,
    'account',
    `Changed the customer ${customer.name}’s email from ${customer.email || 'none'} to ${edit.email || 'none'}`,
  );
  return updateCustomer(db, customer, {
    ...edit,
    ...(edit.email && { hasUnverifiedContact: !canSeeAllCustomers(user) }),
  });
}
