import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../dev/databases.js';

/** Creates an empty database with a unique name. */
export async function createTestDatabase() {
  const name = `kelpie_test_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
