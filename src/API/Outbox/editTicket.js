import { getTicketChanges } from '@kelpie/rules/tickets/ticketEdit';
import { PRIORITY_LABELS } from '@kelpie/rules/tickets/ticketPriority';
import { STATUS_LABELS } from '@kelpie/rules/tickets/ticketStatus';
import { formatDayAndTime } from '../../Utils/formatDate';
import { getItemCustomer } from './itemCustomer';
import { sendItemBody } from './recordOperation';

// `meta` holds what the body names only by id: `assigneeName` and `customer`.
const FIELD_DESCRIPTIONS = {
  status: status => `Status: ${STATUS_LABELS[status]}`,
  priority: priority => `Priority: ${PRIORITY_LABELS[priority]}`,
  assigneeId: (_id, meta) => `Assignee: ${meta.assigneeName ?? 'Unassigned'}`,
  customerId: (_id, meta) => `Customer: ${meta.customer.name}`,
  customer: customer => `Customer: ${customer.name}`,
  subject: subject => `Subject: ${subject}`,
  siteAddress: siteAddress => `Site address: ${siteAddress}`,
  suburb: suburb => `Suburb: ${suburb}`,
  scheduledStart: (start, _meta, timeZone) =>
    start ? `Visit: ${formatDayAndTime(start, timeZone)}` : 'Visit cancelled',
};

function applyChanges(ticket, changes, item) {
  return {
    ...ticket,
    ...changes,
    customer: getItemCustomer(item) ?? ticket.customer,
  };
}

export const editTicket = {
  send: (item, { client }) =>
    sendItemBody(client, 'PATCH', `/tickets/${item.ticketId}`, item),

  // A refused edit is left out, so the screen shows the server's value.
  applyItem: (ticket, item, user) =>
    item.state === 'failed'
      ? ticket
      : applyChanges(ticket, getTicketChanges(user, ticket, item.body), item),

  // A replayed response can be older than the ticket that a later sync stored.
  applyResponse: (ticket, response, item) =>
    response.updatedAt < ticket.updatedAt
      ? ticket
      : applyChanges(ticket, response, item),

  // The user has now seen the other user's status or assignee and chosen to replace it.
  rebaseBody: (body, ticket) => ({
    ...body,
    ...(ticket && body.status && { fromStatus: ticket.status }),
    ...(ticket &&
      'fromAssigneeId' in body && { fromAssigneeId: ticket.assigneeId }),
  }),

  describeItem: ({ body, meta }, timeZone) => ({
    icon: 'pencil-outline',
    title: 'Ticket change',
    detail: Object.entries(FIELD_DESCRIPTIONS)
      .filter(([field]) => body[field] !== undefined)
      .map(([field, describe]) => describe(body[field], meta, timeZone))
      .join('\n'),
  }),
};
