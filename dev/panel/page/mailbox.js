import { startReply } from './customerForm.js';
import { renderTemplate, runWithStatus, showStatus } from './elements.js';
import { fillField, findField } from './phone.js';

const STATUS_ID = 'mailbox-status';
const TIME_FORMAT = new Intl.DateTimeFormat('en-AU', {
  weekday: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

function formatEnvelope({ to, cc, sentAt }) {
  const addresses = [...to, ...cc].map(({ address }) => address).join(', ');
  return `To ${addresses} · ${TIME_FORMAT.format(new Date(sentAt))}`;
}

function fillCode(code) {
  const field = findField('one-time-code');
  if (!field) {
    throw new Error('The phone isn’t asking for a code.');
  }
  fillField(field, code);
}

function renderCodeMail(mail) {
  const item = renderTemplate('code-template', mail);
  item.querySelector('button').onclick = () =>
    runWithStatus(STATUS_ID, () => fillCode(mail.signInCode));
  return item;
}

function renderFileLinks(mail) {
  return mail.fileNames.map((fileName, fileIndex) =>
    Object.assign(document.createElement('a'), {
      className: 'button',
      href: `/dev/mails/${mail.index}/files/${fileIndex}`,
      download: fileName,
      textContent: fileName,
    }),
  );
}

function renderMail(mail) {
  const item = renderTemplate('mail-template', mail);
  item.querySelector('iframe').src = `/dev/mails/${mail.index}/body`;
  item.querySelector('button').onclick = () => startReply(mail);
  item.querySelector('.mail-actions').append(...renderFileLinks(mail));
  return item;
}

function prependMail(list, summary) {
  const mail = { ...summary, envelope: formatEnvelope(summary) };
  const item = mail.signInCode ? renderCodeMail(mail) : renderMail(mail);
  list.prepend(item);
  item.querySelector('details')?.toggleAttribute('open', true);
  list.scrollTop = 0;
}

export function startMailbox() {
  const list = document.getElementById('mails');
  const events = new EventSource('/dev/mails');

  // Each connection replays the whole mailbox.
  events.onopen = () => {
    list.replaceChildren();
    showStatus(STATUS_ID, '');
  };
  events.onmessage = ({ data }) => prependMail(list, JSON.parse(data));
  events.onerror = () =>
    showStatus(STATUS_ID, 'Kelpie has stopped. Start it with npm run dev.', {
      isError: true,
    });
}
