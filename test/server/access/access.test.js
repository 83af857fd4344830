import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '../../../server/features.js';
import { accessTable, prepareRequest, sendRequest } from './accessTable.js';
import { startAccessServer } from './startAccessServer.js';

const { server, callers } = await startAccessServer();
after(() => server.close());

test('the access table has one row for every registered route', () => {
  assert.deepEqual(
    accessTable.map(row => row.route).sort(),
    routes.map(({ method, url }) => `${method} ${url}`).sort(),
  );
});

for (const row of accessTable) {
  test(`${row.route} answers each role as the table says`, async () => {
    const statuses = {};
    for (const [role, caller] of Object.entries(callers)) {
      const request = await prepareRequest(row, { ...callers, server, caller });
      statuses[role] = (await sendRequest(caller, row, request)).status;
    }
    assert.deepEqual(statuses, row.expected);
  });
}
