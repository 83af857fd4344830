/** Clones a <template>, setting the text of each `data-text` element from `values`. */
export function renderTemplate(templateId, values) {
  const { content } = document.getElementById(templateId);
  const element = document.importNode(content.firstElementChild, true);
  for (const slot of element.querySelectorAll('[data-text]')) {
    slot.textContent = values[slot.dataset.text];
  }
  return element;
}

export function showStatus(statusId, text, { isError = false } = {}) {
  const status = document.getElementById(statusId);
  status.textContent = text;
  status.classList.toggle('error', isError);
  status.scrollIntoView({ block: 'nearest' });
}

/** Shows the text that `action` resolves to, or its error, in the element `statusId`. */
export async function runWithStatus(statusId, action) {
  showStatus(statusId, '');
  try {
    showStatus(statusId, await action());
  } catch (error) {
    showStatus(statusId, error.message, { isError: true });
  }
}
