import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findPartlyLinkedLibraries,
  findUnshippedSources,
} from '../../scripts/releaseChecks.js';

test("the project's dev/ and test/ files are found in a bundle", () => {
  const sources = ['/app/App.js', '/app/dev/logins.js', '/app/test/server.js'];
  assert.deepEqual(findUnshippedSources(sources, '/app'), [
    'dev/logins.js',
    'test/server.js',
  ]);
});

test("a library's own dev/ directory is allowed in a bundle", () => {
  const sources = ['/app/node_modules/library/dev/index.js'];
  assert.deepEqual(findUnshippedSources(sources, '/app'), []);
});

test('a library that is linked on one platform only is found', () => {
  const dependencies = {
    both: { name: 'both', platforms: { android: {}, ios: {} } },
    partial: { name: 'partial', platforms: { android: {}, ios: null } },
  };
  assert.deepEqual(findPartlyLinkedLibraries(dependencies), ['partial']);
});
