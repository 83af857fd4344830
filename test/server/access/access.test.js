import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startSession } from '../../../server/auth/sessions.js';
import { routes } from '../../../server/features.js';
import { createApiClient } from '../../support/apiClient.js';
import {
  accessTable,
  getRouteName,
  prepareRequest,
  sendRequest,
} from './accessTable.js';
import { startAccessServer } from './startAccessServer.js';

const { server, callers } = await startAccessServer();
after(() => server.close());

/** The signed-in routes that do not answer `caller` with the refusal `code`. */
async function listRoutesNotRefusing(caller, code) {
  const routeNames = [];
  for (const route of routes.filter(({ access }) => access !== 'public')) {
    const path = route.url.replace(/:\w+/g, randomUUID());
    const { body } = await caller.request(route.method, path);
    if (body.code !== code) {
      routeNames.push(getRouteName(route));
    }
  }
  return routeNames;
}

test('the access table has one row for every registered route', () => {
  assert.deepEqual(
    accessTable.map(row => row.route).sort(),
    routes.map(getRouteName).sort(),
  );
});

for (const row of accessTable) {
  test(`${row.route} answers each role as the table says`, async () => {
    const statuses = {};
    let request;
    for (const [role, caller] of Object.entries(callers)) {
      request ??= await prepareRequest(row, { ...callers, server, caller });
      statuses[role] = (await sendRequest(caller, row, request)).status;

      const hasWritten = statuses[role] < 400 && !row.route.startsWith('GET');
      if (hasWritten || row.isPreparedForCaller) {
        request = undefined;
      }
    }
    assert.deepEqual(statuses, row.expected);
  });
}

test('a temporary password allows only changing it and signing out', async () => {
  const admin = await server.createUser({
    role: 'admin',
    mustChangePassword: true,
  });
  // Signing out ends the session, so each route gets a new one.
  const caller = {
    async request(method, path) {
      const context = { db: server.db, now: server.clock.now() };
      const { accessToken } = await startSession(context, admin.id);
      return createApiClient(server.url, accessToken).request(method, path);
    },
  };

  assert.deepEqual(
    await listRoutesNotRefusing(caller, 'password_change_required'),
    ['POST /auth/password', 'POST /auth/logout'],
  );
});

test('a session that has ended is refused on every route', async () => {
  const admin = await server.createUser({ role: 'admin' });
  await admin.post('/auth/logout');

  assert.deepEqual(await listRoutesNotRefusing(admin, 'unauthenticated'), []);
});
