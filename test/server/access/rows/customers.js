import { createTicket } from '../../../support/ticketFixtures.js';
import { ADMINS, SIGNED_IN } from '../expectations.js';

const STAFF = { ...SIGNED_IN, contractor: 404 };

export const rows = [
  { route: 'GET /customers', expected: SIGNED_IN },
  {
    route: 'GET /customers/:id',
    expected: STAFF,
    prepare: ({ ticket }) => ({ params: { id: ticket.customerId } }),
  },
  {
    route: 'PATCH /customers/:id',
    expected: STAFF,
    prepare: ({ ticket }) => ({
      params: { id: ticket.customerId },
      body: { suburb: 'Rozelle' },
    }),
  },
  {
    route: 'POST /customers/:id/merge',
    expected: ADMINS,
    prepare: async ({ admin, ticket }) => ({
      params: { id: ticket.customerId },
      body: { mergedCustomerId: (await createTicket(admin)).customerId },
    }),
  },
];
