import { buildNewTicket } from '@kelpie/rules/ticketEdit';
import { sendItemBody } from './recordOperation';

const EMPTY_CUSTOMER = {
  id: null,
  email: '',
  phone: '',
  siteAddress: '',
  suburb: '',
};

const EMPTY_SECTIONS = {
  messages: [],
  notes: [],
  attachments: [],
  timeEntries: [],
  invoices: [],
  payments: [],
  events: [],
};

// For an existing customer the body has only an id, and `meta.customer` has the rest.
function getCustomer({ body, meta }) {
  return { ...EMPTY_CUSTOMER, ...(body.customer ?? meta.customer) };
}

export const createTicket = {
  createsTicket: true,

  send: (item, { client }) => sendItemBody(client, 'POST', '/tickets', item),

  applyItem(ticket, item) {
    if (ticket) {
      return ticket;
    }
    const customer = getCustomer(item);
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
    const { name, phone, email } = getCustomer(item);
    return {
      icon: 'clipboard-plus-outline',
      title: 'New ticket',
      detail: [name, phone, email, item.body.enquiry]
        .filter(Boolean)
        .join('\n'),
    };
  },
};
