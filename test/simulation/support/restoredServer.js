import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { promisify } from 'node:util';
import {
  createTestEnvironment,
  startTestServer,
} from '../../support/testServer.js';

const runProgram = promisify(execFile);

/** Restores a backup of `server`'s database and files into new ones, and starts a server on them. */
export async function startRestoredServer({ settings }) {
  const { stdout: dump } = await runProgram(
    'pg_dump',
    ['--format=custom', settings.databaseUrl],
    { encoding: 'buffer', maxBuffer: Infinity },
  );

  const environment = await createTestEnvironment();
  const { DATABASE_URL, FILES_DIR } = environment.variables;
  const restoration = runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${DATABASE_URL}`,
  ]);
  restoration.child.stdin.end(dump);
  await restoration;
  await cp(settings.filesDirectory, FILES_DIR, { recursive: true });

  return startTestServer({
    environment,
    settings: { secretKey: settings.secretKey },
  });
}
