import {
  MAILBOX_ADDRESS,
  buildCustomerMail,
  deliverMail,
  generateAddress,
  getInboundHeaders,
  postReply,
} from '../../../support/mailFixtures.js';
import {
  ADMINS,
  EVERYONE,
  SIGNED_IN,
  TICKET_VIEWERS,
} from '../expectations.js';

const SAVED_REPLY = { title: 'Thanks', bodyHtml: 'Thanks, {name}.' };

const prepareBody = () => ({ body: { bodyHtml: '<b>On our way</b>' } });

async function prepareSetAsideMail({ server, admin }) {
  await deliverMail(server, { From: MAILBOX_ADDRESS });
  const { items } = await admin.get('/mailbox/set-aside');
  return { params: { id: items[0].id } };
}

async function prepareSavedReply({ admin }) {
  const { id } = await admin.post('/saved-replies', SAVED_REPLY);
  return { params: { id } };
}

export const rows = [
  {
    route: 'POST /tickets/:id/messages',
    expected: TICKET_VIEWERS,
    prepare: prepareBody,
  },
  {
    route: 'POST /tickets/:id/messages/:messageId/retry',
    expected: TICKET_VIEWERS,
    async prepare({ assignee, ticket }) {
      const message = await postReply(assignee, ticket);
      return { params: { messageId: message.id }, body: {} };
    },
  },
  { route: 'GET /tickets/:id/draft', expected: TICKET_VIEWERS },
  {
    route: 'PUT /tickets/:id/draft',
    expected: TICKET_VIEWERS,
    prepare: prepareBody,
  },
  { route: 'GET /saved-replies', expected: SIGNED_IN },
  {
    route: 'POST /saved-replies',
    expected: ADMINS,
    prepare: () => ({ body: SAVED_REPLY }),
  },
  {
    route: 'PUT /saved-replies/:id',
    expected: ADMINS,
    prepare: async actors => ({
      ...(await prepareSavedReply(actors)),
      body: SAVED_REPLY,
    }),
  },
  {
    route: 'DELETE /saved-replies/:id',
    expected: ADMINS,
    prepare: prepareSavedReply,
  },
  {
    // The mail server's token replaces each caller's own.
    route: 'POST /inbound/email',
    expected: EVERYONE,
    prepare: ({ server }) => ({
      body: buildCustomerMail(),
      headers: getInboundHeaders(server),
    }),
  },
  { route: 'GET /mailbox', expected: ADMINS },
  { route: 'POST /mailbox/test', expected: ADMINS },
  { route: 'GET /mailbox/set-aside', expected: ADMINS },
  {
    route: 'GET /mailbox/set-aside/:id',
    expected: ADMINS,
    prepare: prepareSetAsideMail,
  },
  {
    route: 'POST /mailbox/set-aside/:id/retry',
    expected: ADMINS,
    prepare: prepareSetAsideMail,
  },
  {
    route: 'DELETE /mailbox/set-aside/:id',
    expected: ADMINS,
    prepare: prepareSetAsideMail,
  },
  { route: 'GET /mailbox/blocked-senders', expected: ADMINS },
  {
    route: 'POST /mailbox/blocked-senders',
    expected: ADMINS,
    prepare: () => ({ body: { email: generateAddress() } }),
  },
  {
    route: 'DELETE /mailbox/blocked-senders/:id',
    expected: ADMINS,
    async prepare({ admin }) {
      const { id } = await admin.post('/mailbox/blocked-senders', {
        email: generateAddress(),
      });
      return { params: { id } };
    },
  },
  {
    route: 'POST /tickets/:id/spam',
    expected: ADMINS,
    async prepare({ server }) {
      const { ticketId } = await deliverMail(server);
      return { params: { id: ticketId } };
    },
  },
];
