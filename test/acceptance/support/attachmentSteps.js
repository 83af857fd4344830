import { createTicket } from '../../support/ticketFixtures.js';
import { pressButton } from './controls.js';

/** Opens a new technician's only ticket on their phone. */
export async function openOwnTicket(stack) {
  const user = await stack.createUser();
  const ticket = await createTicket(user, { assigneeId: user.id });
  const page = await stack.openPhone({ user });
  await page.getByText(ticket.subject).click();

  const fetchAttachments = async () =>
    (await user.get(`/tickets/${ticket.id}`)).attachments;
  return { user, ticket, page, fetchAttachments };
}

export async function openCamera(page) {
  await pressButton(page, 'Attach');
  await pressButton(page, 'Take photo');
}

export async function attachCameraPhoto(page) {
  await openCamera(page);
  await pressButton(page, 'Shutter');
  await pressButton(page, 'Attach photo');
}

/** Presses `buttonName` and gives its picker `files`, each `{ name, mimeType, buffer }`. */
export async function pickFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

export async function attachFiles(page, files) {
  await pressButton(page, 'Attach');
  await pickFiles(page, 'Choose file', files);
}

export const createTextFile = name => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(name),
});

/** The relative names in the browser's stand-in for the documents directory. */
export function listPhoneFiles(page) {
  return page.evaluate(async () => {
    const requests = await (await caches.open('kelpie-files')).keys();
    return requests.map(({ url }) =>
      decodeURIComponent(new URL(url).pathname.slice(1)),
    );
  });
}
