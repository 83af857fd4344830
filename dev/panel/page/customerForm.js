import { runWithStatus, showStatus } from './elements.js';

const STATUS_ID = 'customer-status';
const OUTCOME_TEXTS = {
  created: 'Sent. It opened a ticket, under Unassigned.',
  appended: 'Sent. It joined its ticket.',
  duplicate: 'Kelpie already has this email, so nothing changed.',
  'auto-reply': 'Sent. It is an automatic reply, so it opened no ticket.',
  bounce: 'Sent. It is a delivery report, so it opened no ticket.',
  'set-aside': 'Sent. Kelpie set it aside for an admin to look at.',
};

const form = document.getElementById('customer-form');
const rawMailInput = document.getElementById('raw-mail');
const fields = form.elements;
let parentMail = null;

function setParentMail(mail) {
  parentMail = mail;
  document.getElementById('cancel-reply').hidden = !mail;
  document.getElementById('customer-title').textContent = mail
    ? 'Reply as the customer'
    : 'Write as a customer';
}

/** Resolves to a sentence that says what the server did with the mail. */
async function postMail(url, contentType, body) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });
  const { outcome, message } = await response.json();
  if (!response.ok) {
    throw new Error(message);
  }
  return OUTCOME_TEXTS[outcome];
}

function readAttachment(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve({ fileName: file.name, base64: reader.result.split(',')[1] });
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

async function sendWrittenMail() {
  const body = JSON.stringify({
    parentIndex: parentMail?.index,
    name: fields.name.value,
    email: fields.email.value,
    subject: fields.subject.value,
    text: fields.text.value,
    attachments: await Promise.all([...fields.files.files].map(readAttachment)),
  });
  const text = await postMail('/dev/customer-mail', 'application/json', body);
  form.reset();
  return text;
}

function sendRawMail() {
  const [file] = rawMailInput.files;
  // Cleared so that choosing the same file again fires another change event.
  rawMailInput.value = '';
  return postMail('/dev/raw-mail', 'message/rfc822', file);
}

export function startReply(mail) {
  const [recipient] = mail.to;
  setParentMail(mail);
  showStatus(STATUS_ID, '');
  fields.name.value = recipient.name;
  fields.email.value = recipient.address;
  fields.subject.value = mail.replySubject;
  fields.text.focus();
}

export function startCustomerForm() {
  form.onreset = () => setParentMail(null);
  form.onsubmit = async event => {
    event.preventDefault();
    fields.send.disabled = true;
    await runWithStatus(STATUS_ID, sendWrittenMail);
    fields.send.disabled = false;
  };
  document.getElementById('choose-raw-mail').onclick = () =>
    rawMailInput.click();
  rawMailInput.onchange = () => runWithStatus(STATUS_ID, sendRawMail);
}
