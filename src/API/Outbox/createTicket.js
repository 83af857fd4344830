import { buildNewTicket } from '@kelpie/rules/tickets/ticketEdit';
import { getItemCustomer } from './itemCustomer';
import { sendItemBody } from './recordOperation';

const EMPTY_SECTIONS = {
  messages: [],
  notes: [],
  attachments: [],
  timeEntries: [],
  parts: [],
  quotes: [],
  invoices: [],
  adjustmentNotes: [],
  payments: [],
  refunds: [],
  allocations: [],
  events: [],
  linkedTickets: [],
};

export const createTicket = {
  createsTicket: true,

  send: (item, { client }) => sendItemBody(client, 'POST', '/tickets', item),

  applyItem(ticket, item) {
    if (ticket) {
      return ticket;
    }
    const customer = getItemCustomer(item);
    return {
      ...buildNewTicket(item.body, customer, item.createdAt),
      ...EMPTY_SECTIONS,
      number: null,
      customer,
      syncState: item.state,
    };
  },

  applyResponse: (ticket, response) => ticket ?? response,

  describeItem(item) {
    const { name, phone, email } = getItemCustomer(item);
    return {
      icon: 'clipboard-plus-outline',
      title: 'New ticket',
      detail: [name, phone, email, item.body.enquiry]
        .filter(Boolean)
        .join('\n'),
    };
  },
};
