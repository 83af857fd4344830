const phone = document.getElementById('phone');

/** The app under loopback's other name: another origin, so it has its own storage. */
export function getSecondPhoneUrl() {
  const url = new URL(phone.src);
  url.hostname = url.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  return url.href;
}

/** Fires the event that dev/browser/standIns/localPush.js listens for. */
export function sendTestPush() {
  phone.contentWindow.dispatchEvent(new Event('kelpie:test-push'));
}

/** The app's field whose `autocomplete` attribute is `purpose`, or null. */
export function findField(purpose) {
  return phone.contentDocument.querySelector(
    `input[autocomplete="${purpose}"]`,
  );
}

export function fillField(field, text) {
  field.focus();
  field.select();
  // Unlike setting `value`, this fires the input event that React listens for.
  field.ownerDocument.execCommand('insertText', false, text);
}
