import { readFileSync } from 'node:fs';
import { formatContactLine } from '@kelpie/rules/business/businessText';
import escapeHtml from 'escape-html';

const STYLES = readFileSync(new URL('./page.css', import.meta.url), 'utf8');
const CHECKMARK_HTML =
  '<svg class="checkmark" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="11"/><path d="m7 12.5 3.5 3.5 6.5-7"/></svg>';

/** `details` is `[[label, value]]`, as plain text. */
function renderDetails(details) {
  const rows = details.map(
    ([label, value]) =>
      `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<dl>${rows.join('')}</dl>`;
}

export function renderLink(label, url) {
  return `<a class="button secondary" href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;
}

function renderContent({
  isSuccess,
  heading,
  paragraphs = [],
  details,
  html,
  footnotes = [],
}) {
  return [
    isSuccess && CHECKMARK_HTML,
    `<h1>${escapeHtml(heading)}</h1>`,
    ...paragraphs.map(text => `<p>${escapeHtml(text)}</p>`),
    details && renderDetails(details),
    html,
    ...footnotes.map(text => `<p class="footnote">${escapeHtml(text)}</p>`),
  ]
    .filter(Boolean)
    .join('\n');
}

/**
 * A web page under the name of `business`. The parts of `content` are shown in
 * this order, and all but `heading` are optional: a checkmark if `isSuccess`,
 * `heading`, `paragraphs`, `details`, `html` and `footnotes`. They are plain
 * text, except for `html`, such as a form, which the caller must escape.
 */
export function renderPage(business, content) {
  const { name } = business;
  const title = [content.heading, name].filter(Boolean).join(' · ');

  return `<!doctype html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
<style>${STYLES}</style>
</head>
<body>
<header>${escapeHtml(name)}</header>
<main>${renderContent(content)}</main>
<footer>${escapeHtml(formatContactLine(business))}</footer>
</body>
</html>`;
}
