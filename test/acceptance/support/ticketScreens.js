const LONG_PRESS_MS = 700;

/** The button on the topmost screen or sheet. A string `name` must match exactly. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getTicketCard(page, ticket, role = 'button') {
  return page.getByRole(role, { name: ticket.subject });
}

export function longPressTicket(page, ticket) {
  return getTicketCard(page, ticket).click({ delay: LONG_PRESS_MS });
}

export function choosePickerOption(page, pickerName, label) {
  return page
    .getByRole('combobox', { name: pickerName })
    .selectOption({ label });
}

export async function chooseMenuItem(page, label) {
  await getButton(page, 'More actions').click();
  await getButton(page, label).click();
}

export async function addNote(page, body) {
  await getButton(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(body);
  await getButton(page, 'Save note').click();
}
