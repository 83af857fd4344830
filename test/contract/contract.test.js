import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import { FAKE_ROUTES, findRoute } from '../fakeServer/createFakeServer.js';
import { createApiClient } from '../support/apiClient.js';
import { SCENARIO_STEPS } from './scenario.js';
import { startFakeServer, startRealServer } from './servers.js';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
// Times and secrets differ on every run, and the fake server records no events.
const MASKED_FIELD_PATTERN = /At$|Token$|^temporaryPassword$|^events$/;

const calledRouteNames = new Set();
let realContext, fakeContext;

function maskGeneratedValues(body) {
  return JSON.parse(JSON.stringify(body), (field, value) =>
    value && (MASKED_FIELD_PATTERN.test(field) || UUID_PATTERN.test(value))
      ? typeof value
      : value,
  );
}

/** `realValue` without the fields that the fake server leaves out. */
function pickSharedFields(realValue, fakeValue) {
  if (Array.isArray(realValue)) {
    return realValue.map((element, index) =>
      pickSharedFields(element, fakeValue?.[index]),
    );
  }
  return isPlainObject(realValue) && isPlainObject(fakeValue)
    ? mapValues(fakeValue, (value, field) =>
        pickSharedFields(realValue[field], value),
      )
    : realValue;
}

async function createContext(server) {
  const responses = [];
  const createSender =
    accessToken =>
    async (expectedStatus, requestLine, ...content) => {
      const [method, path] = requestLine.split(' ');
      const client = createApiClient(server.url, accessToken);
      const { status, body } = await client.request(method, path, ...content);
      assert.equal(status, expectedStatus, `${requestLine}: ${body.message}`);

      const routeName = findRoute(method, path.split('?')[0]).name;
      calledRouteNames.add(routeName);
      responses.push({ routeName, body: maskGeneratedValues(body) });
      return body;
    };
  const createAccount = role =>
    server.createAccount({
      role,
      name: role,
      email: `${role}@business.example`,
    });
  const adminAccount = await createAccount('admin');
  const techAccount = await createAccount('tech');

  return {
    server,
    responses,
    techAccount,
    anonymous: createSender(),
    admin: createSender(adminAccount.accessToken),
    tech: createSender(techAccount.accessToken),
  };
}

async function collectResponses(context, runStep) {
  await runStep(context);
  return context.responses.splice(0);
}

before(async () => {
  realContext = await createContext(await startRealServer());
  fakeContext = await createContext(await startFakeServer());
});

after(() =>
  Promise.all([realContext.server.close(), fakeContext.server.close()]),
);

for (const [name, runStep] of Object.entries(SCENARIO_STEPS)) {
  test(`the fake and the real server agree on ${name}`, async () => {
    const realResponses = await collectResponses(realContext, runStep);
    const fakeResponses = await collectResponses(fakeContext, runStep);
    assert.deepEqual(
      fakeResponses,
      pickSharedFields(realResponses, fakeResponses),
    );
  });
}

test('the scenario calls every route of the fake server', () => {
  assert.deepEqual(calledRouteNames, new Set(Object.keys(FAKE_ROUTES)));
});
