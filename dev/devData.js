import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateToken } from '../server/auth/tokens.js';
import { dropDatabase, ensureDatabase, hasDatabase } from './databases.js';

export const DATA_DIRECTORY = path.join(import.meta.dirname, '.data');

// Written last, so its presence means that the sample data is complete.
const SECRETS_FILE = path.join(DATA_DIRECTORY, 'secrets.json');

// Each checkout has its own files, so it needs its own database.
const CHECKOUT_HASH = createHash('sha256').update(DATA_DIRECTORY).digest('hex');
const DATABASE_NAME = `kelpie_dev_${CHECKOUT_HASH.slice(0, 8)}`;

async function resetDevData() {
  await dropDatabase(DATABASE_NAME);
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await mkdir(DATA_DIRECTORY, { mode: 0o700 });
}

async function saveSecrets(secrets) {
  const partialFile = `${SECRETS_FILE}.partial`;
  await writeFile(partialFile, JSON.stringify(secrets));
  await rename(partialFile, SECRETS_FILE);
}

/**
 * Opens the database, files and secrets of `npm run dev`. They are kept between
 * runs once `markSeeded()` has been called, and start empty until then.
 */
export async function openDevData() {
  const isSeeded =
    (await hasDatabase(DATABASE_NAME)) && existsSync(SECRETS_FILE);
  if (!isSeeded) {
    await resetDevData();
  }
  const secrets = isSeeded
    ? JSON.parse(await readFile(SECRETS_FILE, 'utf8'))
    : { SECRET_KEY: generateToken(), INBOUND_MAIL_TOKEN: generateToken() };

  return {
    isSeeded,
    markSeeded: () => saveSecrets(secrets),
    mailboxDirectory: path.join(DATA_DIRECTORY, 'mailbox'),
    variables: {
      ...secrets,
      DATABASE_URL: await ensureDatabase(DATABASE_NAME),
      FILES_DIR: path.join(DATA_DIRECTORY, 'files'),
    },
  };
}
