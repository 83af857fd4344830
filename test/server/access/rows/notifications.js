import { EVERYONE, SIGNED_IN } from '../expectations.js';

// A signed-in caller that doesn't ask for a WebSocket is told to.
const UPGRADE_REQUIRED = Object.fromEntries(
  Object.entries(SIGNED_IN).map(([role, status]) => [
    role,
    status === 200 ? 426 : status,
  ]),
);

export const rows = [
  { route: 'GET /push', expected: UPGRADE_REQUIRED },
  { route: 'GET /notifications', expected: SIGNED_IN },
  { route: 'GET /notifications/unread', expected: SIGNED_IN },
  {
    route: 'POST /notifications/read',
    expected: SIGNED_IN,
    prepare: ({ ticket }) => ({ body: { ids: [ticket.id] } }),
  },
  { route: 'GET /notifications/toggles', expected: SIGNED_IN },
  {
    route: 'PATCH /notifications/toggles',
    expected: SIGNED_IN,
    prepare: () => ({ body: { newTicket: false } }),
  },
  { route: 'POST /notifications/test', expected: SIGNED_IN },
  { route: 'GET /open/tickets/:id', expected: EVERYONE },
];
