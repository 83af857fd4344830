import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import WebSocket from 'ws';
import { createLogger } from '../../../server/logger.js';
import { createApiClient } from '../../support/apiClient.js';
import {
  createAccount,
  postLogin,
  requestCode,
} from '../../support/authFixtures.js';
import { deliverMail, postReply } from '../../support/mailFixtures.js';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';

const PRIVATE_TEXT = 'TheKeyIsUnderTheMat';

const logLines = [];
const server = await startTestServer({
  logger: createLogger('debug', { write: line => logLines.push(line) }),
});
after(() => server.close());
const admin = await server.createUser({ role: 'admin' });

// The word boundaries keep a six-digit code from matching inside a longer number.
const findLines = text =>
  logLines.filter(line => new RegExp(`(?<!\\w)${text}(?!\\w)`).test(line));

function assertNotLogged(...secrets) {
  assert.deepEqual(secrets.flatMap(findLines), []);
}

function findEntry(response, message) {
  return findLines(response.headers.get('x-request-id'))
    .map(line => JSON.parse(line))
    .find(entry => entry.msg === message);
}

test('a request is logged as JSON, under the id that its response carries', async () => {
  const ticket = await createTicket(admin);

  const response = await admin.request('GET', `/tickets/${ticket.id}`);

  const { route, statusCode, userId } = findEntry(
    response,
    'Request completed',
  );
  assert.deepEqual(
    { route, statusCode, userId },
    { route: '/tickets/:id', statusCode: 200, userId: admin.id },
  );
});

test('a sign-in logs no password, code or token', async () => {
  const account = await createAccount(server);

  await postLogin(server, { ...account, password: PRIVATE_TEXT });
  const challenge = await requestCode(server, account);
  const { accessToken, refreshToken } = await server.anonymous.post(
    '/auth/verify',
    challenge,
  );
  await createApiClient(server.url, accessToken).get('/business');
  await server.anonymous.post('/auth/refresh', { refreshToken });

  assertNotLogged(
    PRIVATE_TEXT,
    account.password,
    challenge.challengeId,
    challenge.code,
    accessToken,
    refreshToken,
  );
});

test('a reply that fails and is then sent logs no body', async context => {
  const sendMail = context.mock.method(server.mailer, 'sendMail');
  sendMail.mock.mockImplementationOnce(async () => {
    throw new Error('SMTP is down');
  });

  await postReply(admin, await createTicket(admin), { bodyHtml: PRIVATE_TEXT });
  await server.runJobs();
  await server.runJobs({ includeDelayed: true });

  assert.equal(findLines('SMTP is down').length, 1);
  assertNotLogged(PRIVATE_TEXT);
});

test('incoming mail logs no subject, body or token', async () => {
  await deliverMail(server, { Subject: PRIVATE_TEXT }, PRIVATE_TEXT);

  assertNotLogged(PRIVATE_TEXT, server.settings.inboundMailToken);
});

test('a database error is logged without its row', async () => {
  const ticket = await createTicket(admin);
  await sql`alter table notes add constraint always_fails check (false)`.execute(
    server.db,
  );

  const response = await admin.request('POST', `/tickets/${ticket.id}/notes`, {
    body: PRIVATE_TEXT,
  });

  assert.match(
    findEntry(response, 'Request failed').err.message,
    /always_fails/,
  );
  assertNotLogged(PRIVATE_TEXT);
});

test('a URL is never logged', async () => {
  await admin.request('GET', `/tickets?q=${PRIVATE_TEXT}`);
  await admin.request('GET', `/pay/${PRIVATE_TEXT}`);
  await admin.request('GET', `/unknown/${PRIVATE_TEXT}`);
  await admin.request('GET', `/pay/${PRIVATE_TEXT}%`);
  await once(new WebSocket(`${server.url}/pay/${PRIVATE_TEXT}`), 'close');

  assertNotLogged(PRIVATE_TEXT);
});
