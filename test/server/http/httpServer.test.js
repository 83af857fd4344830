import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import { routes } from '../../../server/features.js';
import { connectPush } from '../../support/pushSocket.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

describe('cleartext', () => {
  const getHealth = (target, protocol) =>
    target.anonymous.request('GET', '/health', undefined, {
      'x-forwarded-proto': protocol,
      'x-forwarded-for': target.settings.trustProxy[0],
    });

  test('is served to the named proxy', async () => {
    assert.equal((await getHealth(server, 'https')).status, 200);
  });

  test('is refused when it also reached the proxy as cleartext', async () => {
    assert.equal((await getHealth(server, 'http')).body.code, 'https_required');
  });

  test('is refused to any other address, whatever its headers claim', async context => {
    const proxiedServer = await startTestServer({
      settings: { trustProxy: ['127.0.0.2'] },
    });
    context.after(proxiedServer.close);
    const user = await proxiedServer.createUser();

    const { body } = await getHealth(proxiedServer, 'https');

    assert.equal(body.code, 'https_required');
    await assert.rejects(connectPush(proxiedServer, user), /403/);
  });
});

describe('limits', () => {
  const LIMITED_PATH = '/notifications/test';
  const { requestsPerMinute } = routes.find(({ url }) => url === LIMITED_PATH);

  async function createUserAtLimit() {
    const user = await server.createUser();
    for (let count = 0; count < requestsPerMinute; count++) {
      await user.post(LIMITED_PATH);
    }
    return user;
  }

  async function getRemainingCount(forwardedFor) {
    const { headers } = await server.anonymous.request(
      'POST',
      '/auth/login',
      {},
      { 'x-forwarded-for': forwardedFor },
    );
    return Number(headers.get('x-ratelimit-remaining'));
  }

  test('a request past the rate limit is told when to retry', async () => {
    const user = await createUserAtLimit();

    const { status, body, headers } = await user.request('POST', LIMITED_PATH);

    assert.deepEqual([status, body.code], [429, 'rate_limited']);
    assert.ok(headers.has('retry-after'));
  });

  test('one user’s rate limit spares a colleague at the same address', async () => {
    await createUserAtLimit();
    const colleague = await server.createUser();

    assert.equal((await colleague.request('POST', LIMITED_PATH)).status, 200);
  });

  test('a public route counts each address behind the proxy separately', async () => {
    await getRemainingCount('192.0.2.1');

    assert.equal(await getRemainingCount('192.0.2.2'), 599);
  });

  test('a client’s own X-Forwarded-For does not reset its count', async () => {
    await getRemainingCount('192.0.2.3');

    assert.equal(await getRemainingCount('192.0.2.4, 192.0.2.3'), 598);
  });

  test('a JSON body over 1 MiB is refused', async () => {
    const { status, body } = await server.anonymous.request(
      'POST',
      '/auth/login',
      { email: 'a'.repeat(1024 * 1024) },
    );

    assert.deepEqual([status, body.code], [413, 'too_large']);
  });
});

describe('an empty body with a JSON content type', () => {
  async function postEmptyBody(path) {
    const user = await server.createUser();
    return user.request('POST', path, undefined, {
      'content-type': 'application/json',
    });
  }

  test('is accepted by a route that takes no body', async () => {
    assert.equal((await postEmptyBody('/auth/logout')).status, 200);
  });

  test('is invalid input to a route that takes one', async () => {
    assert.equal((await postEmptyBody('/tickets')).body.code, 'invalid_input');
  });
});

describe('the OpenAPI document', async () => {
  const document = await server.anonymous.get('/openapi.json');
  const findOperation = ({ method, url }) =>
    document.paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];

  test('is valid', async () => {
    assert.deepEqual(await new Validator().validate(document), { valid: true });
  });

  test('has a summary for every route', () => {
    assert.deepEqual(
      routes.filter(route => !findOperation(route)?.summary),
      [],
    );
  });

  test('gives the fields and limits of a body', () => {
    const { requestBody } = document.paths['/tickets/{id}/notes'].post;
    const { properties, required } =
      requestBody.content['application/json'].schema;

    assert.deepEqual(required, ['body']);
    assert.deepEqual(properties.body, {
      type: 'string',
      minLength: 1,
      maxLength: 5000,
    });
  });

  test('gives the parameters of a route', () => {
    const { parameters } =
      document.paths['/tickets/{id}/attachments/{attachmentId}'].put;

    assert.deepEqual(
      parameters.map(parameter => `${parameter.in} ${parameter.name}`),
      [
        'query fileName',
        'path id',
        'path attachmentId',
        'header Idempotency-Key',
      ],
    );
  });

  test('asks for a token on exactly the routes that need one', () => {
    assert.deepEqual(
      routes.filter(route => findOperation(route).security.length > 0),
      routes.filter(route => route.access !== 'public'),
    );
  });
});
