import { SAMPLE_BUSINESS } from '../../../dev/sampleData/business.js';
import { startStack } from '../../../dev/startStack.js';
import { hashPassword } from '../../../server/auth/passwords.js';
import { startSession } from '../../../server/auth/sessions.js';
import { createLogger } from '../../../server/logger.js';
import { findUser } from '../../../server/users/userQueries.js';
import { createApiClient } from '../../support/apiClient.js';
import { createTestClock } from '../../support/testClock.js';
import {
  createSignedInUser,
  createTestEnvironment,
} from '../../support/testServer.js';
import { ensureBundle } from './ensureBundle.js';
import { startPhones } from './phones.js';

const PASSWORD = 'acceptance test password';

async function createSignIn({ db, clock }, userId) {
  const user = await findUser(db, userId);
  const { refreshToken } = await startSession(
    { db, now: clock.now() },
    userId,
    'Web browser',
  );
  return { user, refreshToken };
}

/**
 * Starts what `npm run dev` starts, on a database of its own that holds only
 * SAMPLE_BUSINESS's settings, and Chromium. Use one for each test file.
 * `registerRoutes` is passed to startWebServer.
 */
export async function startAcceptanceStack({ registerRoutes } = {}) {
  const bundleFile = await ensureBundle();
  const passwordHash = await hashPassword(PASSWORD);
  const environment = await createTestEnvironment();
  const stack = await startStack({
    variables: { ...environment.variables, TRUST_PROXY: undefined },
    directory: environment.variables.FILES_DIR,
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    clock: createTestClock(),
    web: { bundle: { file: bundleFile }, registerRoutes },
  });
  await stack.services.db
    .updateTable('business')
    .set(SAMPLE_BUSINESS)
    .execute();

  async function closeServers() {
    await stack.close();
    await environment.remove();
  }

  const phones = await startPhones(`${stack.url}/app`).catch(async error => {
    // Listening servers would keep the failed test's process alive.
    await closeServers();
    throw error;
  });

  return {
    ...stack,
    ...stack.services,
    anonymous: createApiClient(stack.url),

    /** Resolves to the user, with their `password` and a signed-in API client's methods. */
    createUser: async fields => ({
      ...(await createSignedInUser(stack, { passwordHash, ...fields })),
      password: PASSWORD,
    }),

    /**
     * Resolves to a Playwright page that runs the app, signed in if `user` is
     * given. `config` overrides values of the app's `config` service.
     * Other options, such as `colorScheme`, are those of `newContext`.
     */
    openPhone: async ({ user, ...contextOptions } = {}) =>
      phones.openPhone({
        signIn: user && (await createSignIn(stack.services, user.id)),
        ...contextOptions,
      }),

    /** Closes every phone, and rejects if the app threw an uncaught error on any. */
    closePhones: phones.closePhones,

    close: () => phones.close().finally(closeServers),
  };
}
