import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getConnectionOptions } from '../../../server/database/createPool.js';
import { readSettings } from '../../../server/settings.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/kelpie',
  PUBLIC_URL: 'https://jobs.example',
  SECRET_KEY: 's'.repeat(32),
  FILES_DIR: 'files',
  SMTP_URL: 'smtps://smtp.example',
  MAIL_FROM: 'jobs@business.example',
};

const readWith = variables =>
  readSettings({
    ...REQUIRED_VARIABLES,
    TRUST_PROXY: '127.0.0.1',
    ...variables,
  });

const INVALID_SETTINGS = [
  ['DATABASE_URL', 'mysql://localhost/kelpie'],
  ['DATABASE_URL', 'postgres://kelpie:pass#word@localhost/kelpie'],
  ['PUBLIC_URL', 'http://jobs.example'],
  ['PORT', 'https'],
  ['PORT', '65536'],
  ['TLS_CERT_FILE', 'missing.pem'],
  ['TLS_CERT_FILE', 'package.json'],
  ['TLS_KEY_FILE', 'package.json'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['SECRET_KEY', 's'.repeat(31)],
  ['LOG_LEVEL', 'verbose'],
  ['SMTP_URL', 'smtp.example:465'],
  ['MAIL_FROM', 'Service desk'],
  ['IMAP_URL', 'pop3://mail.example'],
  ['MAIL_OAUTH_TOKEN_URL', 'http://login.example'],
  ['CARD_PROCESSOR_URL', 'http://cards.example'],
  ['CARD_WEBHOOK_SECRET', 'no-prefix'],
];

test('every missing setting is named at once', () => {
  const problems = Object.keys(REQUIRED_VARIABLES).map(
    name => `${name} is not set`,
  );

  assert.throws(() => readSettings({ TRUST_PROXY: '127.0.0.1' }), {
    message: ['Invalid settings:', ...problems].join('\n  '),
  });
});

for (const [name, value] of INVALID_SETTINGS) {
  test(`${name}=${value} is refused by name`, () => {
    assert.throws(() => readWith({ [name]: value }), {
      message: new RegExp(`^  ${name}: `, 'm'),
    });
  });
}

test('an empty optional setting counts as not set', () => {
  assert.equal(readWith({ IMAP_URL: '' }).imapUrl, undefined);
});

test('TLS or a proxy is required', () => {
  assert.throws(
    () => readSettings(REQUIRED_VARIABLES),
    /TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY, must be set/,
  );
});

test('a setting that needs another names it', () => {
  assert.throws(
    () => readWith({ CARD_PROCESSOR_URL: 'https://cards.example' }),
    /CARD_PROCESSOR_KEY is required with CARD_PROCESSOR_URL/,
  );
});

test('TRUST_PROXY takes a list of addresses and ranges', () => {
  const { trustProxy } = readWith({ TRUST_PROXY: '::1, 10.0.0.0/8' });

  assert.deepEqual(trustProxy, ['::1', '10.0.0.0/8']);
});

test('without TLS the server listens on loopback by default', () => {
  assert.equal(readWith({}).host, '127.0.0.1');
});

// pg verifies the certificate unless `ssl` holds `rejectUnauthorized: false`.
for (const [databaseUrl, expectedSsl] of [
  ['postgres://localhost/kelpie', false],
  ['postgres://127.0.0.1/kelpie', false],
  ['postgres://[::1]/kelpie', false],
  ['postgres:///kelpie?host=/var/run/postgresql', false],
  ['postgres://db.example/kelpie?sslmode=disable', false],
  ['postgres://db.example/kelpie', true],
  ['postgres://localhost.example/kelpie', true],
  ['postgres://localhost/kelpie?host=db.example', true],
]) {
  test(`${databaseUrl} connects with ssl ${expectedSsl}`, () => {
    assert.equal(getConnectionOptions(databaseUrl).ssl, expectedSsl);
  });
}
