import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { SMALL_PHONE } from './support/phones.js';
import { ADMIN_STOPS } from './tour/adminStops.js';
import {
  installScreenChecks,
  listFaultsInBothThemes,
} from './tour/screenChecks.js';
import { SERVER_ADDRESS_STOPS, listSignInStops } from './tour/signInStops.js';
import { TECHNICIAN_STOPS } from './tour/technicianStops.js';
import { seedTourData } from './tour/tourData.js';
import { listRoutes, walkTour } from './tour/walkTour.js';

const stack = await startAcceptanceStack();
afterEach(() => stack.closePhones());
after(() => stack.close());
const { technician, admin } = await seedTourData(stack);
const newUser = await stack.createUser({ mustChangePassword: true });

const TOURS = {
  'a new installation': {
    config: { serverUrl: null },
    stops: SERVER_ADDRESS_STOPS,
  },
  'a new user': { stops: listSignInStops(stack, newUser) },
  'a technician': { user: technician, stops: TECHNICIAN_STOPS },
  'an admin': { user: admin, stops: ADMIN_STOPS },
};

// Each is put on the sign-in screen's card, which is white or dark grey.
const FAULTY_ELEMENTS = [
  ['small-target', '<div role="button" style="height: 47px">Save</div>'],
  ['small-text', '<div style="font-size: 13px">Terms</div>'],
  ['low-contrast', '<div style="color: #999">Faint in the light theme</div>'],
  ['low-contrast', '<div style="color: #555">Faint in the dark theme</div>'],
  ['no-accessible-name', '<div role="button" style="height: 48px"></div>'],
  ['no-accessible-name', '<input style="height: 48px">'],
  ['horizontal-overflow', '<div style="width: 400px">Wide</div>'],
  ['raw-text', '<div>Status: in_progress</div>'],
  ['raw-text', '<div>Due 2027-01-09</div>'],
  ['raw-text', '<div>Call undefined</div>'],
  ['raw-text', '<div>$NaN</div>'],
];

async function openCheckedPhone(options) {
  const page = await stack.openPhone({ ...SMALL_PHONE, ...options });
  await installScreenChecks(page);
  return page;
}

// Node can't import the navigator, so its two forms of entry are read as text.
async function listNavigatorRoutes() {
  const source = await readFile(
    new URL('../../src/Navigator.js', import.meta.url),
    'utf8',
  );
  return source.match(/(?<=name: ')\w+|\b[A-Z]\w*(?=: \(\) =>\s+require)/g);
}

test('the tours open every route of the navigator', async () => {
  const routes = Object.values(TOURS).flatMap(({ stops }) => listRoutes(stops));

  assert.deepEqual(new Set(routes), new Set(await listNavigatorRoutes()));
});

test('each check reports an element that breaks it', async () => {
  const page = await openCheckedPhone();

  for (const [rule, html] of FAULTY_ELEMENTS) {
    await page.getByRole('heading').evaluate((heading, content) => {
      heading.innerHTML = content;
    }, html);
    const faults = await listFaultsInBothThemes(page);

    assert.deepEqual(
      faults.map(fault => fault.rule),
      [rule],
      html,
    );
  }
});

for (const [name, { stops, ...phoneOptions }] of Object.entries(TOURS)) {
  test(`every screen and sheet of ${name} passes the checks`, async () => {
    const page = await openCheckedPhone(phoneOptions);
    const faults = [];

    await walkTour(page, stops, async path => {
      for (const { rule, text } of await listFaultsInBothThemes(page)) {
        faults.push(`${path}: ${rule}: ${text}`);
      }
    });

    assert.deepEqual(faults, []);
  });
}
