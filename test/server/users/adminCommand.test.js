import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import {
  createAccount,
  sendWrongPasswords,
  signIn,
} from '../../support/authFixtures.js';
import { createTestDatabase } from '../../support/testDatabase.js';
import { startTestServer } from '../../support/testServer.js';

const COMMAND_PATH = path.join(import.meta.dirname, '../../../server/admin.js');

const server = await startTestServer();
after(() => server.close());

/** Resolves to the last line of the command's output. */
async function runAdminCommand(
  email,
  databaseUrl = server.settings.databaseUrl,
) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [COMMAND_PATH, '--email', email, '--name', 'First Admin'],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  return stdout.trimEnd().split('\n').at(-1);
}

test('a new database has no default account', async () => {
  assert.deepEqual(
    await server.db.selectFrom('users').selectAll().execute(),
    [],
  );
});

test('the command migrates an empty database first', async context => {
  const database = await createTestDatabase();
  context.after(database.drop);

  const lastLine = await runAdminCommand(
    'owner@business.example',
    database.url,
  );

  assert.match(lastLine, /^\w{4}(-\w{4}){3}$/);
});

test('the command’s last line is a new admin’s temporary password', async () => {
  const email = 'owner@business.example';

  const password = await runAdminCommand(email);

  const { user } = await signIn(server, { email, password });
  assert.deepEqual([user.role, user.mustChangePassword], ['admin', true]);
});

test('the command restores a disabled, demoted and locked admin', async () => {
  const account = await createAccount(server, { active: false });
  await sendWrongPasswords(server, account, 5);

  const password = await runAdminCommand(account.email);

  const { user } = await signIn(server, { ...account, password });
  assert.deepEqual([user.id, user.role], [account.id, 'admin']);
});

test('the command names an invalid option', async () => {
  await assert.rejects(runAdminCommand('owner'), {
    code: 1,
    stderr: /^--email: Enter an email address.*\nUsage/,
  });
});
