import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import { issueInvoice } from '../support/billingFixtures.js';
import { createTicket } from '../support/ticketFixtures.js';
import { startAcceptanceStack } from './support/acceptanceStack.js';
import { attachCameraPhoto } from './support/attachmentSteps.js';
import {
  getButton,
  openTab,
  pressButton,
  waitForText,
} from './support/controls.js';
import { logTwoHours } from './support/paymentSteps.js';
import { SMALL_PHONE } from './support/phones.js';
import { getTicketCard } from './support/ticketScreens.js';

const stack = await startAcceptanceStack();
afterEach(() => stack.closePhones());
after(() => stack.close());

/** Presses a link, and waits for the page to open a URL that starts with `scheme`. */
async function openLink(page, name, scheme) {
  await page.evaluate(() => {
    const recordUrl = url => {
      window.openedUrl = url;
    };
    window.open = recordUrl;
    window.navigation.onnavigate = event => {
      event.preventDefault();
      recordUrl(event.destination.url);
    };
  });
  await page.getByRole('link', { name }).click();
  await page.waitForFunction(
    prefix => window.openedUrl?.startsWith(prefix),
    scheme,
  );
}

// `run` starts on the ticket's screen, and ends when `resultText` is shown.
const TASKS = {
  'navigating to the site': {
    tapCount: 2,
    run: page => openLink(page, 'Navigate to', 'geo:'),
  },
  'calling the customer': {
    tapCount: 2,
    run: page => openLink(page, 'Call', 'tel:'),
  },
  'starting the timer': {
    tapCount: 2,
    run: page => pressButton(page, 'Start timer'),
    resultText: 'Tap to adjust',
  },
  'taking an unassigned ticket': {
    tapCount: 2,
    isUnassigned: true,
    run: page => pressButton(page, 'Take this ticket'),
    resultText: 'You',
  },
  'adding a note': {
    tapCount: 3,
    async run(page) {
      await pressButton(page, 'Note');
      await page.locator('textarea:focus').fill('Gate code 1234');
      await pressButton(page, 'Save note');
    },
    resultText: /^Internal note/,
  },
  'attaching a photo': {
    tapCount: 5,
    run: attachCameraPhoto,
    resultText: /^Uploaded/,
  },
  'invoicing the logged time': {
    tapCount: 3,
    prepare: logTwoHours,
    async run(page) {
      await pressButton(page, 'Payment');
      await pressButton(page, 'Email invoice');
    },
    resultText: 'Unpaid',
  },
  'taking exact cash': {
    tapCount: 3,
    prepare: issueInvoice,
    async run(page) {
      await pressButton(page, 'Payment');
      await pressButton(page, 'Record $220.00 cash');
    },
    resultText: '$220.00 cash recorded',
  },
};

/** Opens a new technician's phone on the list that holds a new ticket. */
async function openTicketList({ prepare, isUnassigned } = {}) {
  const user = await stack.createUser();
  const ticket = await createTicket(user, {
    assigneeId: isUnassigned ? null : user.id,
  });
  await prepare?.(user, ticket);
  const page = await stack.openPhone({ user, ...SMALL_PHONE });
  if (isUnassigned) {
    await openTab(page, 'Unassigned');
  }
  return { page, ticketCard: getTicketCard(page, ticket) };
}

/** Resolves to a handle of `{ tapCount }`, which counts from now. */
function startTapCounter(page) {
  return page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener('pointerdown', () => counter.tapCount++, true);
    return counter;
  });
}

for (const [name, task] of Object.entries(TASKS)) {
  const { tapCount, run, resultText } = task;

  test(`${name} takes ${tapCount} taps from the list`, async () => {
    const { page, ticketCard } = await openTicketList(task);
    const counter = await startTapCounter(page);

    await ticketCard.click();
    await run(page);
    if (resultText) {
      await waitForText(page, resultText);
    }

    assert.deepEqual(await counter.jsonValue(), { tapCount });
  });
}

test('a double tap doesn’t press the control that its first half put there', async () => {
  const { page, ticketCard } = await openTicketList();
  // Installed before any tap, because the fake clock can't clear a real timer.
  await page.clock.install();
  await ticketCard.click();
  const { x, y, width, height } = await getButton(
    page,
    'Start timer',
  ).boundingBox();
  const tapButtonPosition = () =>
    page.mouse.click(x + width / 2, y + height / 2);
  // A paused clock keeps the taps within a double tap's interval on a slow machine.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);

  await tapButtonPosition();
  await waitForText(page, 'Tap to adjust');
  await tapButtonPosition();

  assert.equal(await page.title(), 'TicketDetail');
});
