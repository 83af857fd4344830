import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withAdminClient } from '../../../dev/databases.js';
import { buildWebBundle } from '../../../dev/web/bundle.js';
import { PROJECT_ROOT } from '../../../dev/web/projectRoot.js';

const ENTRY = 'test/acceptance/support/browserEntry.js';
const SOURCE_PATHS = [
  ENTRY,
  'App.js',
  'app.json',
  'babel.config.js',
  'package-lock.json',
  'dev/browser',
  'dev/metro.config.cjs',
  'dev/web/bundle.js',
  'device',
  'rules',
  'src',
];
const BUNDLE_FILE = path.join(PROJECT_ROOT, 'build/acceptance/bundle.js');
const PARTIAL_FILE = `${BUNDLE_FILE}.partial`;
const HASH_FILE = `${BUNDLE_FILE}.hash`;

function listFiles(filePath) {
  return statSync(filePath).isDirectory()
    ? readdirSync(filePath).flatMap(name =>
        listFiles(path.join(filePath, name)),
      )
    : [filePath];
}

function hashSources() {
  const hash = createHash('sha256');
  for (const sourcePath of SOURCE_PATHS) {
    for (const file of listFiles(path.join(PROJECT_ROOT, sourcePath))) {
      hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

function isBundleCurrent(sourceHash) {
  return (
    [BUNDLE_FILE, HASH_FILE].every(existsSync) &&
    readFileSync(HASH_FILE, 'utf8') === sourceHash
  );
}

/** Resolves to the path of the app's bundle, which is rebuilt only when a source has changed. */
export function ensureBundle() {
  // Test files are separate processes. An advisory lock lets one of them build
  // while the others wait, and is released even if its holder is killed.
  return withAdminClient(async client => {
    await client.query('select pg_advisory_lock(hashtext($1))', [BUNDLE_FILE]);

    const sourceHash = hashSources();
    if (!isBundleCurrent(sourceHash)) {
      await buildWebBundle({ entry: ENTRY, outputFile: PARTIAL_FILE });
      await rename(PARTIAL_FILE, BUNDLE_FILE);
      await writeFile(HASH_FILE, sourceHash);
    }
    return BUNDLE_FILE;
  });
}
