// A string `name` must match exactly. Where several controls match, the one on
// the topmost screen or sheet is last.

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

/** A tab's name may be followed by a count. */
export function openTab(page, name) {
  return page.getByRole('tab', { name }).last().click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function choosePickerOption(page, pickerName, label) {
  return page
    .getByRole('combobox', { name: pickerName })
    .selectOption({ label });
}

export function waitForText(page, text) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor();
}
