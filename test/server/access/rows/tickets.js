import { createTicket } from '../../../support/ticketFixtures.js';
import {
  ADMINS,
  EVERYONE,
  SIGNED_IN,
  TICKET_VIEWERS,
} from '../expectations.js';

const prepareTicketIds = ({ ticket }) => ({ body: { ids: [ticket.id] } });

export const rows = [
  { route: 'GET /health', expected: EVERYONE },
  { route: 'GET /openapi.json', expected: EVERYONE },
  { route: 'GET /tickets', expected: SIGNED_IN },
  {
    route: 'POST /tickets',
    expected: { ...SIGNED_IN, contractor: 404 },
    prepare: ({ ticket }) => ({
      body: {
        subject: 'Leaking tap',
        customerId: ticket.customerId,
        assigneeId: ticket.assigneeId,
      },
    }),
  },
  { route: 'GET /tickets/:id', expected: TICKET_VIEWERS },
  {
    route: 'PATCH /tickets/:id',
    expected: TICKET_VIEWERS,
    prepare: () => ({ body: { priority: 'high' } }),
  },
  {
    route: 'POST /tickets/:id/close-as-duplicate',
    expected: TICKET_VIEWERS,
    prepare: async ({ admin }) => ({
      body: { duplicateOfId: (await createTicket(admin)).id },
    }),
  },
  {
    route: 'POST /tickets/delete',
    expected: ADMINS,
    prepare: prepareTicketIds,
  },
  {
    route: 'POST /tickets/delete/preview',
    expected: ADMINS,
    prepare: prepareTicketIds,
  },
  {
    route: 'POST /tickets/restore',
    expected: ADMINS,
    prepare: prepareTicketIds,
  },
  {
    route: 'POST /tickets/:id/notes',
    expected: TICKET_VIEWERS,
    prepare: () => ({ body: { body: 'Spare is in the van.' } }),
  },
  {
    route: 'POST /sync',
    expected: SIGNED_IN,
    prepare: () => ({ body: { digest: '' } }),
  },
];
