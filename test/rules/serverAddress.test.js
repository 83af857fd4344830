import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverAddressSchema } from '@kelpie/rules/serverAddress';

const EXPECTED_URLS = {
  'jobs.example': 'https://jobs.example',
  ' Https://jobs.example/ ': 'https://jobs.example',
  'jobs.example:8443/kelpie/': 'https://jobs.example:8443/kelpie',
};

for (const [serverUrl, expectedUrl] of Object.entries(EXPECTED_URLS)) {
  test(`"${serverUrl}" is read as ${expectedUrl}`, () => {
    assert.equal(
      serverAddressSchema.parse({ serverUrl }).serverUrl,
      expectedUrl,
    );
  });
}

const EXPECTED_MESSAGES = {
  'http://jobs.example': /Use https/,
  'ftp://jobs.example': /Enter an address like/,
  'name@jobs.example': /Enter an address like/,
  ' ': /Enter your server’s address/,
};

for (const [serverUrl, expectedMessage] of Object.entries(EXPECTED_MESSAGES)) {
  test(`"${serverUrl}" is refused`, () => {
    const { error } = serverAddressSchema.safeParse({ serverUrl });

    assert.match(error.issues[0].message, expectedMessage);
  });
}
