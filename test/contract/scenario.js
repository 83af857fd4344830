import { randomUUID } from 'node:crypto';
import { getUploadPath } from '../support/attachmentFixtures.js';
import { replaceWithWrongCode } from '../support/authFixtures.js';
import { WEEK_START, buildTimeEntry } from '../support/timeFixtures.js';

/**
 * The steps that both servers are taken through, in order. `tech`, `admin` and
 * `anonymous` each send `(expectedStatus, 'METHOD /path', body, headers)`, and
 * resolve to the response's body.
 */
export const SCENARIO_STEPS = {
  async 'signing in'({ server, anonymous, techAccount }) {
    const { email, password } = techAccount;
    await anonymous(401, 'POST /auth/login', { email, password: 'wrong' });
    await anonymous(200, 'POST /auth/login', { email, password });
    const challenge = await server.requestCode(techAccount);
    await anonymous(401, 'POST /auth/verify', replaceWithWrongCode(challenge));
    const { refreshToken } = await anonymous(
      200,
      'POST /auth/verify',
      challenge,
    );
    await anonymous(200, 'POST /auth/refresh', { refreshToken });
    await anonymous(401, 'GET /tickets');
  },

  async 'creating, taking and booking a ticket'(context) {
    const { tech, techAccount } = context;
    await tech(400, 'POST /tickets', { subject: 'No customer' });
    context.ticket = await tech(200, 'POST /tickets', {
      subject: 'No hot water',
      customer: { name: 'Harbour Dental', email: 'desk@customer.example' },
    });
    context.path = `/tickets/${context.ticket.id}`;
    await tech(200, `PATCH ${context.path}`, { assigneeId: techAccount.id });
    await tech(200, `PATCH ${context.path}`, {
      scheduledStart: `${WEEK_START}T01:00:00Z`,
    });
  },

  async 'a status conflict'({ tech, path }) {
    await tech(409, `PATCH ${path}`, { status: 'resolved', fromStatus: 'new' });
  },

  async 'a repeated note'({ tech, path }) {
    const note = { id: randomUUID(), body: 'Element has failed' };
    const headers = { 'idempotency-key': randomUUID() };
    await tech(200, `POST ${path}/notes`, note, headers);
    await tech(200, `POST ${path}/notes`, note, headers);
    await tech(200, `GET ${path}`);
  },

  async 'an attachment'({ tech, ticket }) {
    await tech(200, `PUT ${getUploadPath(ticket)}`, Buffer.from('Tested OK'), {
      'content-type': 'text/plain',
    });
  },

  async 'a draft and its reply'({ tech, path }) {
    const bodyHtml = '<div>We can come on <b>Tuesday</b>.</div>';
    await tech(200, `GET ${path}/draft`);
    await tech(200, `PUT ${path}/draft`, { bodyHtml });
    await tech(200, `POST ${path}/messages`, { bodyHtml, awaitCustomer: true });
    await tech(200, `GET ${path}/draft`);
  },

  async 'logging time'(context) {
    const { tech, path } = context;
    await tech(
      422,
      `POST ${path}/time-entries`,
      buildTimeEntry({ minutes: -5 }),
    );
    context.entry = await tech(
      200,
      `POST ${path}/time-entries`,
      buildTimeEntry(),
    );
  },

  async 'lists and searches'({ tech, ticket }) {
    await tech(200, 'GET /tickets?tab=unassigned');
    await tech(200, 'GET /tickets?q=harbour');
    await tech(200, `GET /customers/${ticket.customerId}`);
    await tech(200, `GET /schedule?from=${WEEK_START}&to=${WEEK_START}`);
    await tech(200, `GET /timesheets?weekOf=${WEEK_START}`);
    await tech(200, 'GET /card-processor');
    await tech(200, 'GET /notifications/unread');
  },

  async 'a first and a second sync'({ tech }) {
    await tech(200, 'POST /sync', { digest: '0-0' });
    const { changed } = await tech(200, 'POST /sync', { known: {} });
    await tech(200, 'POST /sync', {
      known: { [changed[0].id]: changed[0].revision },
    });
  },

  async 'an invoice paid in cash'({ tech, path, entry }) {
    await tech(422, `POST ${path}/invoices`, { lines: [] });
    const draft = await tech(200, `POST ${path}/invoices`, {
      timeEntryIds: [entry.id],
    });
    await tech(200, `POST ${path}/invoices/${draft.id}/send`);
    const payment = await tech(200, `POST ${path}/payments`, {
      method: 'cash',
      amountCents: draft.totalCents,
      receivedCents: draft.totalCents + 30_00,
    });
    await tech(200, `GET /payments/${payment.id}`);
    await tech(200, `POST ${path}/invoices/${draft.id}/send`);
  },

  async 'deleting a ticket'({ tech, admin, ticket, path }) {
    const body = { ids: [ticket.id] };
    await tech(403, 'POST /tickets/delete', body);
    await admin(200, 'POST /tickets/delete/preview', body);
    await admin(200, 'POST /tickets/delete', body);
    await tech(404, `GET ${path}`);
    await tech(200, 'POST /sync', { known: { [ticket.id]: ticket.revision } });
  },

  async 'managing users'({ admin, anonymous, techAccount }) {
    const { id, refreshToken } = techAccount;
    await admin(200, 'GET /users');
    await admin(200, 'POST /users', {
      name: 'Apprentice',
      email: 'apprentice@business.example',
      role: 'tech',
    });
    await admin(200, `PATCH /users/${id}`, { active: false });
    await anonymous(401, 'POST /auth/refresh', { refreshToken });
  },

  async 'signing out'({ admin }) {
    await admin(200, 'POST /auth/logout');
    await admin(401, 'GET /users');
  },
};
