import { launchChromium } from './launchChromium.js';

const ACTION_TIMEOUT_MS = 60_000;
const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-AU',
  timezoneId: 'Australia/Sydney',
};

/** Options of `openPhone` for the smallest supported screen, with sheets that open at once. */
export const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  reducedMotion: 'reduce',
};

// netinfo listens only to navigator.connection, which the headless shell never updates.
function forwardConnectivityEvents() {
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () =>
      navigator.connection.dispatchEvent(new Event('change')),
    );
  }
}

/** Starts Chromium. Each phone is a browser context, with storage of its own. */
export async function startPhones(appUrl) {
  const browser = await launchChromium();
  const pageErrors = [];

  async function openPhone({
    signIn,
    config,
    url = appUrl,
    ...contextOptions
  }) {
    const context = await browser.newContext({
      ...PHONE_OPTIONS,
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await context.addInitScript(forwardConnectivityEvents);

    // Only the first load is signed in this way, so a reload is an app restart.
    const pendingSignIns = [signIn];
    await context.exposeFunction('takeInitialSignIn', () =>
      pendingSignIns.pop(),
    );
    await context.exposeFunction('getConfigOverrides', () => config);

    const page = await context.newPage();
    page.on('pageerror', error => {
      pageErrors.push(error);
      // Fails the test's pending action now, and not at its timeout.
      page.close({ reason: `Uncaught error in the app: ${error.stack}` });
    });
    await page.goto(url);
    return page;
  }

  async function closePhones() {
    await Promise.all(browser.contexts().map(context => context.close()));
    const [firstError] = pageErrors.splice(0);
    if (firstError) {
      throw firstError;
    }
  }

  return {
    openPhone,
    closePhones,
    close: () => closePhones().finally(() => browser.close()),
  };
}
