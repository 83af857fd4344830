import { pressButton } from './controls.js';
const LONG_PRESS_MS = 700;

export function getTicketCard(page, ticket, role = 'button') {
  return page.getByRole(role, { name: ticket.subject });
}

export function longPressTicket(page, ticket) {
  return getTicketCard(page, ticket).click({ delay: LONG_PRESS_MS });
}

export async function chooseMenuItem(page, label) {
  await pressButton(page, 'More actions');
  await pressButton(page, label);
}

export async function addNote(page, body) {
  await pressButton(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill(body);
  await pressButton(page, 'Save note');
}
