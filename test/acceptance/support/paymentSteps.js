import { readFile } from 'node:fs/promises';
import { readPdfText } from '../../support/billingFixtures.js';
import { createTicket } from '../../support/ticketFixtures.js';
import { logTime } from '../../support/timeFixtures.js';
import { fillField, getButton, pressButton } from './controls.js';

export async function pressAndWaitForResponse(
  page,
  buttonName,
  method,
  pathSuffix,
) {
  await Promise.all([
    page.waitForResponse(
      response =>
        response.request().method() === method &&
        response.url().endsWith(pathSuffix),
    ),
    pressButton(page, buttonName),
  ]);
}

export async function downloadPdfText(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readPdfText(await readFile(await download.path()));
}

export async function openPaymentScreen(page) {
  await page.getByText('No hot water').click();
  await pressButton(page, 'Payment');
}

/** Opens the Payment screen of a new user's ticket, after `prepare(user, ticket)`. */
export async function startOnPaymentScreen(
  stack,
  { prepare, role = 'tech', customer } = {},
) {
  const user = await stack.createUser({ role });
  const ticket = await createTicket(user, { assigneeId: user.id, customer });
  await prepare?.(user, ticket);
  const page = await stack.openPhone({ user });
  await openPaymentScreen(page);
  return { user, ticket, page };
}

export function logTwoHours(user, ticket) {
  return logTime(user, ticket, { minutes: 120, billable: true });
}

export async function addLine(page, unitPrice) {
  await pressButton(page, 'Add line item');
  await fillField(page, 'Description', 'Heating element');
  await fillField(page, 'Unit price before GST', unitPrice);
  await pressButton(page, 'Save line');
  await getButton(page, /^Heating element/).waitFor();
}
