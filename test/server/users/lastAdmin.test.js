import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { listActiveAdminIds } from '../../../server/users/userQueries.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
beforeEach(() =>
  server.db.updateTable('users').set({ active: false }).execute(),
);
after(() => server.close());

const ADMIN_REMOVALS = {
  disabled: { active: false },
  demoted: { role: 'tech' },
};

for (const [outcome, edit] of Object.entries(ADMIN_REMOVALS)) {
  test(`the last active admin cannot be ${outcome}`, async () => {
    const admin = await server.createUser({ role: 'admin' });
    await server.createUser({ role: 'admin', active: false });

    const { status, body } = await admin.request(
      'PATCH',
      `/users/${admin.id}`,
      edit,
    );

    assert.deepEqual([status, body.code], [409, 'last_admin']);
  });

  test(`one of two admins remains when both are ${outcome} at once`, async () => {
    const firstAdmin = await server.createUser({ role: 'admin' });
    const secondAdmin = await server.createUser({ role: 'admin' });

    await Promise.all([
      firstAdmin.request('PATCH', `/users/${secondAdmin.id}`, edit),
      secondAdmin.request('PATCH', `/users/${firstAdmin.id}`, edit),
    ]);

    assert.equal((await listActiveAdminIds(server.db)).length, 1);
  });
}
