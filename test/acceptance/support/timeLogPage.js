import { getButton, pressButton } from './controls.js';

/** Chooses `value`, 'HH:mm' or 'YYYY-MM-DD', in the time or date field named `label`. */
export async function chooseDateTime(page, label, value) {
  await getButton(page, new RegExp(`^${label},`)).click();
  await page.getByLabel(/^Selected (date|time)$/).fill(value);
  await pressButton(page, 'Done');
  await getButton(page, 'Done').waitFor({ state: 'hidden' });
}

/** Resolves to the server's answer to the app's next `method` request for a time entry. */
export async function waitForEntryResponse(page, method = 'POST') {
  const response = await page.waitForResponse(
    candidate =>
      candidate.request().method() === method &&
      candidate.url().includes('/time-entries'),
  );
  return response.json();
}
