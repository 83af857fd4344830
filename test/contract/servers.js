import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SAMPLE_BUSINESS } from '../../dev/sampleData/business.js';
import { createFakeServer } from '../fakeServer/createFakeServer.js';
import { createApiClient } from '../support/apiClient.js';
import {
  PASSWORD,
  createAccount,
  requestCode,
} from '../support/authFixtures.js';
import { startTestServer } from '../support/testServer.js';

// Both resolve to `{ url, createAccount, requestCode, close }`.

export async function startRealServer() {
  const server = await startTestServer();
  await server.db.updateTable('business').set(SAMPLE_BUSINESS).execute();

  return {
    url: server.url,
    createAccount: fields => createAccount(server, fields),
    requestCode: account => requestCode(server, account),
    close: server.close,
  };
}

export async function startFakeServer() {
  const { db, httpAdapter } = createFakeServer();
  const httpServer = createServer(async (request, response) => {
    const { status, data } = await httpAdapter({
      method: request.method,
      url: url + request.url,
      headers: request.headers,
      data: await text(request),
    });
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(data);
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    url,
    async createAccount(fields) {
      const user = db.insertUser({ ...fields, password: PASSWORD });
      return { ...user, ...db.issueTokens(user), password: PASSWORD };
    },
    async requestCode({ email, password }) {
      await createApiClient(url).post('/auth/login', { email, password });
      const { id, code } = db.challenges.at(-1);
      return { challengeId: id, code };
    },
    close: () => once(httpServer.close(), 'close'),
  };
}
