import { fillField, openTab, pressButton } from '../support/controls.js';

// A stop is `{ name, steps, childStops, waitUntilOpen, close }`. Its steps start
// from its parent stop. A step is a button's name, or a function of the page.

const getDialogs = page => page.locator('[aria-modal]');

/** The route `name` of src/Navigator.js, which React Navigation makes the document's title. */
export function defineScreen(name, steps, childStops) {
  return {
    name,
    route: name,
    steps,
    childStops,
    waitUntilOpen: page =>
      page.waitForFunction(route => document.title === route, name),
    async close(page) {
      await pressButton(page, /^(Back|Close)$/);
      await page.waitForFunction(route => document.title !== route, name);
    },
  };
}

/** A route that is left by going on to another, such as a tab or a sign-in step. */
export function defineRootScreen(name, steps, childStops) {
  return { ...defineScreen(name, steps, childStops), close: undefined };
}

/** The sheet whose title contains `name`. */
export function defineSheet(name, steps, childStops) {
  const getSheet = page => getDialogs(page).filter({ hasText: name }).last();
  return {
    name,
    steps,
    childStops,
    waitUntilOpen: page =>
      getSheet(page).getByRole('heading', { name }).click({ trial: true }),
    async close(page) {
      const sheet = await getSheet(page).elementHandle();
      await pressButton(getSheet(page), /^(Cancel|Close|Keep.*)$/);
      await sheet.waitForElementState('hidden');
    },
  };
}

/** Another state of the parent stop's screen, whose text contains `name`. */
export function defineState(name, steps, childStops) {
  return {
    name,
    steps,
    childStops,
    waitUntilOpen: page =>
      page.getByText(name).filter({ visible: true }).last().waitFor(),
  };
}

export const chooseTab = name => page => openTab(page, name);

export const typeText = (name, text) => page => fillField(page, name, text);

export async function runSteps(page, steps) {
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : pressButton(page, step));
  }
}

function waitUntilLoaded(page) {
  return page
    .getByRole('progressbar', { name: /^(Loading|Starting)/ })
    .or(page.getByText('Loading…').filter({ visible: true }))
    .first()
    .waitFor({ state: 'hidden' });
}

/** Opens each of `stops`, depth first, and awaits `inspect(path)` at each. */
export async function walkTour(page, stops, inspect, parentNames = []) {
  for (const { name, steps, childStops = [], waitUntilOpen, close } of stops) {
    const names = [...parentNames, name];
    await runSteps(page, steps);
    await waitUntilOpen(page);
    await waitUntilLoaded(page);
    await inspect(names.join(' > '));
    await walkTour(page, childStops, inspect, names);
    await close?.(page);
  }
}

export function listRoutes(stops = []) {
  return stops.flatMap(({ route, childStops }) =>
    route ? [route, ...listRoutes(childStops)] : listRoutes(childStops),
  );
}
