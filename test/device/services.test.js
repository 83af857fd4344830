import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createConfig } from '../../device/createConfig.js';
import { assertServices } from '../../src/Context/serviceInterfaces.js';

test('an http:// serverUrl is refused', () => {
  assert.throws(
    () => createConfig({ serverUrl: 'http://jobs.example' }),
    /must be an https:\/\/ URL/,
  );
});

test('a trailing slash is removed from serverUrl', () => {
  const { serverUrl } = createConfig({ serverUrl: 'https://jobs.example/' });
  assert.equal(serverUrl, 'https://jobs.example');
});

test('assertServices names a missing service', () => {
  assert.throws(() => assertServices({}), /missing config, /);
});

test('assertServices names only the missing member of a service', () => {
  assert.throws(
    () => assertServices({ config: { serverUrl: null } }),
    /missing config\.deviceName, /,
  );
});
