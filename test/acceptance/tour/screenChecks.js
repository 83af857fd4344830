import path from 'node:path';
import axe from 'axe-core';

export async function installScreenChecks(page) {
  await page.addScriptTag({ content: axe.source });
  await page.addScriptTag({
    path: path.join(import.meta.dirname, 'pageChecks.js'),
    type: 'module',
  });
  await page.waitForFunction(() => window.pageChecks);
}

async function switchTheme(page) {
  const wasDark = await page.evaluate(() => window.pageChecks.isDarkTheme());
  await page.emulateMedia({ colorScheme: wasDark ? 'light' : 'dark' });
  await page.waitForFunction(
    isDark => window.pageChecks.isDarkTheme() === isDark,
    !wasDark,
  );
}

/** Resolves to the `{ rule, text }` of each fault on the topmost screen or sheet. It leaves the other theme on. */
export async function listFaultsInBothThemes(page) {
  const faults = await page.evaluate(() => window.pageChecks.listFaults());
  await switchTheme(page);
  return faults.concat(
    await page.evaluate(() => window.pageChecks.listContrastFaults()),
  );
}
