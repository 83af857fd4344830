const DISPLAY_DURATION_MS = 8000;

// The text is drawn by CSS, so that a search of the page's text finds only the
// app's own. The card stays clear of the header's buttons.
const STYLE = `
  .system-notification {
    position: fixed; z-index: 100000; top: 4px; left: 56px; right: 104px;
    padding: 6px 12px; border: 0; border-radius: 16px; cursor: pointer;
    background: #f6f6f8; color: #1b1b1f; box-shadow: 0 4px 16px #0006;
    font: 14px/18px system-ui, sans-serif; text-align: left;
  }
  .system-notification::before, .system-notification::after {
    display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap;
  }
  .system-notification::before { content: attr(data-title); font-weight: 600; }
  .system-notification::after { content: attr(data-body); }
  @media (prefers-color-scheme: dark) {
    .system-notification { background: #303034; color: #f2f0f4; }
  }
`;

document.head.append(
  Object.assign(document.createElement('style'), { textContent: STYLE }),
);

export function removeNotifications() {
  document
    .querySelectorAll('.system-notification')
    .forEach(card => card.remove());
}

/** Draws a notification over the page, as a phone's system would. */
export function drawNotification({ title, body, onPress }) {
  const card = document.createElement('div');
  card.className = 'system-notification';
  card.role = 'status';
  card.title = `${title}: ${body}`;
  Object.assign(card.dataset, { title, body });
  card.onclick = () => {
    card.remove();
    onPress();
  };

  document.body.append(card);
  setTimeout(() => card.remove(), DISPLAY_DURATION_MS);
}
