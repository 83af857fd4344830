import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../../../server/auth/passwords.js';
import { startSession } from '../../../../server/auth/sessions.js';
import { updateUser } from '../../../../server/users/userQueries.js';
import {
  NEW_PASSWORD,
  PASSWORD,
  createAccount,
  requestCode,
} from '../../../support/authFixtures.js';
import { ADMINS, EVERYONE, SIGNED_IN } from '../expectations.js';

const OWNER_AND_ADMINS = { ...ADMINS, assignee: 200 };

function startExtraSession({ db, clock }, user, deviceName) {
  return startSession({ db, now: clock.now() }, user.id, deviceName);
}

const prepareAssigneeRequest = ({ assignee }) => ({
  params: { id: assignee.id },
});

async function prepareNewUserRequest({ server }) {
  return { params: { id: (await server.createUser()).id } };
}

export const rows = [
  {
    route: 'POST /auth/login',
    expected: EVERYONE,
    async prepare({ server }) {
      const { email, password } = await createAccount(server);
      return { body: { email, password } };
    },
  },
  {
    route: 'POST /auth/verify',
    expected: EVERYONE,
    async prepare({ server }) {
      const challenge = await requestCode(server, await createAccount(server));
      return { body: { ...challenge, deviceName: 'Pixel 9' } };
    },
  },
  {
    route: 'POST /auth/refresh',
    expected: EVERYONE,
    async prepare({ server }) {
      const { refreshToken } = await server.createUser();
      return { body: { refreshToken } };
    },
  },
  {
    route: 'POST /auth/password',
    expected: SIGNED_IN,
    isPreparedForCaller: true,
    async prepare({ server, caller }) {
      if (caller.id) {
        await updateUser(server.db, caller.id, {
          passwordHash: await hashPassword(PASSWORD),
        });
      }
      return { body: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD } };
    },
  },
  {
    route: 'POST /auth/logout',
    expected: SIGNED_IN,
    isPreparedForCaller: true,
    // Ends an extra session, because later rows need the caller's own.
    async prepare({ server, caller }) {
      const session = caller.id && (await startExtraSession(server, caller));
      return (
        session && {
          headers: { authorization: `Bearer ${session.accessToken}` },
        }
      );
    },
  },
  { route: 'GET /users', expected: ADMINS },
  {
    route: 'POST /users',
    expected: ADMINS,
    prepare: () => ({
      body: {
        name: 'New User',
        email: `${randomUUID()}@business.example`,
        role: 'tech',
        isContractor: false,
      },
    }),
  },
  {
    route: 'GET /users/:id',
    expected: OWNER_AND_ADMINS,
    prepare: prepareAssigneeRequest,
  },
  {
    route: 'PATCH /users/:id',
    expected: OWNER_AND_ADMINS,
    prepare: actors => ({
      ...prepareAssigneeRequest(actors),
      body: { signatureHtml: 'Thanks' },
    }),
  },
  {
    route: 'POST /users/:id/reset-password',
    expected: ADMINS,
    prepare: prepareNewUserRequest,
  },
  {
    route: 'POST /users/:id/unlock',
    expected: ADMINS,
    prepare: prepareAssigneeRequest,
  },
  {
    route: 'POST /users/:id/reassign-tickets',
    expected: ADMINS,
    prepare: async actors => ({
      ...(await prepareNewUserRequest(actors)),
      body: { assigneeId: actors.assignee.id },
    }),
  },
  {
    route: 'GET /users/:id/sessions',
    expected: OWNER_AND_ADMINS,
    prepare: prepareAssigneeRequest,
  },
  {
    route: 'DELETE /users/:id/sessions/:sessionId',
    expected: OWNER_AND_ADMINS,
    async prepare({ server, assignee }) {
      await startExtraSession(server, assignee, 'Spare');
      const { items } = await assignee.get(`/users/${assignee.id}/sessions`);
      const session = items.find(({ deviceName }) => deviceName === 'Spare');
      return { params: { id: assignee.id, sessionId: session.id } };
    },
  },
  { route: 'GET /business', expected: SIGNED_IN },
  {
    route: 'PATCH /business',
    expected: ADMINS,
    prepare: () => ({ body: { phone: '0491 570 156' } }),
  },
  { route: 'GET /audit-events', expected: ADMINS },
];
