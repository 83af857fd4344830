import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { createClient } from '../../../src/API/createClient';
import { createSignedInClient } from '../../../src/API/createSignedInClient';
import { createFakeServer } from '../../fakeServer/createFakeServer';
import {
  buildErrorResponse,
  buildPortalResponse,
} from '../../support/faultyResponses';
import { createMemoryServices } from '../../support/memoryServices';

let server, user, httpAdapter, keychain, onExpired, onReachability, client;

const listTickets = () => client.request({ url: '/tickets' });
const listRequestUrls = () => httpAdapter.mock.calls.map(([{ url }]) => url);
const expireAccessTokens = () => server.db.usersByAccessToken.clear();

/** Holds the next request back, and returns a function that lets it reach the server. */
function delayNextRequest() {
  let releaseRequest;
  const released = new Promise(resolve => {
    releaseRequest = resolve;
  });
  httpAdapter.mockImplementationOnce(config =>
    released.then(() => server.httpAdapter(config)),
  );
  return releaseRequest;
}

beforeEach(async () => {
  server = createFakeServer();
  user = server.db.insertUser();
  httpAdapter = jest.fn(server.httpAdapter);
  onExpired = jest.fn();
  onReachability = jest.fn();

  const services = createMemoryServices(httpAdapter);
  const { accessToken, refreshToken } = server.db.issueTokens(user);
  keychain = services.keychain;
  await keychain.setRefreshToken(refreshToken);
  client = createSignedInClient(
    createClient({ ...services.config, httpAdapter, onReachability }),
    { accessToken, keychain, onExpired },
  );
});

test('gives a request a timeout of 20 s', async () => {
  await listTickets();
  expect(httpAdapter.mock.lastCall[0].timeout).toBe(20_000);
});

test.each([
  ['a captive portal’s page', buildPortalResponse()],
  ['JSON from another server', { status: 200, headers: {}, data: '{}' }],
  ['a proxy’s 401', { status: 401, headers: {}, data: '' }],
  ['a truncated body', { ...buildErrorResponse(200), data: '{"items":[' }],
])('counts %s as being offline', async (_name, response) => {
  httpAdapter.mockResolvedValue(response);
  await expect(listTickets()).rejects.toMatchObject({ code: 'unreachable' });
  expect(onReachability.mock.calls).toEqual([[false]]);
});

test('returns no response after it is closed', async () => {
  const request = listTickets();
  client.close();
  await expect(request).rejects.toMatchObject({ status: 401 });
});

describe('with an expired access token', () => {
  beforeEach(expireAccessTokens);

  test('refreshes once for simultaneous requests', async () => {
    await Promise.all([listTickets(), listTickets(), listTickets()]);
    expect(
      listRequestUrls().filter(url => url === '/auth/refresh'),
    ).toHaveLength(1);
  });

  test('uses no new token that the keychain failed to save', async () => {
    jest
      .spyOn(keychain, 'setRefreshToken')
      .mockRejectedValue(new Error('Keychain locked'));
    await expect(listTickets()).rejects.toThrow('Keychain locked');
    expect(listRequestUrls()).toEqual(['/tickets', '/auth/refresh']);
  });

  test('refreshes again for a request that outlasts the next token too', async () => {
    const releaseRequest = delayNextRequest();
    const slowRequest = listTickets();
    await listTickets();
    expireAccessTokens();
    releaseRequest();
    await expect(slowRequest).resolves.toMatchObject({ items: [] });
  });

  test.each([
    [
      'times out',
      () => Promise.reject(new Error('timeout of 20000ms exceeded')),
    ],
    ['gets a 429', async () => buildErrorResponse(429)],
    ['gets a 500', async () => buildErrorResponse(500)],
    ['gets a 503', async () => buildErrorResponse(503)],
    ['meets a captive portal', async () => buildPortalResponse()],
  ])('stays signed in when the refresh %s', async (_name, failRefresh) => {
    httpAdapter
      .mockImplementationOnce(server.httpAdapter)
      .mockImplementationOnce(failRefresh);
    await expect(listTickets()).rejects.toThrow();
    expect(onExpired).not.toHaveBeenCalled();
    await expect(listTickets()).resolves.toMatchObject({ items: [] });
  });

  test('ends the sign-in when the refresh is refused', async () => {
    user.active = false;
    await expect(listTickets()).rejects.toMatchObject({ status: 401 });
    expect(onExpired).toHaveBeenCalledTimes(1);
  });
});
