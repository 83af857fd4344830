import { formatContactLine } from '@kelpie/rules/business/businessText';
import escapeHtml from 'escape-html';
import { COLORS } from '../colors.js';
import { convertHtmlToText } from './parsing/convertHtmlToText.js';

// Mail clients drop style sheets, so the layout is tables with inline styles.
const FONT =
  "font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif";
const TABLE = 'role="presentation" cellpadding="0" cellspacing="0"';

const escapeText = text => escapeHtml(text).replace(/\r?\n/g, '<br>');

const renderHeading = text =>
  `<h1 style="margin:0 0 16px;font-size:22px;line-height:28px">${escapeText(text)}</h1>`;

const renderParagraph = text =>
  `<p style="margin:0 0 16px">${escapeText(text)}</p>`;

const renderFootnote = text =>
  `<p style="margin:0 0 12px;font-size:14px;color:${COLORS.muted}">${escapeText(text)}</p>`;

const renderCode = text =>
  `<p style="margin:0 0 16px;padding:16px;border-radius:8px;background:${COLORS.surface};font-size:32px;line-height:40px;font-weight:700;letter-spacing:6px;text-align:center">${escapeText(text)}</p>`;

function renderDetails(details) {
  const cellStyle = `padding:10px 0;border-bottom:1px solid ${COLORS.line};vertical-align:top`;
  const rows = details.map(
    ([label, value]) =>
      `<tr><td style="${cellStyle};color:${COLORS.muted}">${escapeText(label)}</td><td align="right" style="${cellStyle};font-weight:600">${escapeText(value)}</td></tr>`,
  );
  return `<table ${TABLE} width="100%" style="margin:0 0 20px">${rows.join('')}</table>`;
}

const renderButton = ({ label, url }) =>
  `<table ${TABLE} style="margin:0 0 20px"><tr><td bgcolor="${COLORS.brand}" style="border-radius:8px"><a href="${escapeHtml(url)}" style="display:inline-block;padding:14px 24px;color:#FFFFFF;font-weight:600;text-decoration:none">${escapeText(label)}</a></td></tr></table>`;

/**
 * The HTML of a generated mail's body. Every part is optional plain text, shown
 * in this order. `details` is `[[label, value]]` and `button` is `{ label, url }`.
 */
export function renderMailContent({
  heading,
  paragraphs = [],
  code,
  details,
  button,
  footnotes = [],
}) {
  return [
    heading && renderHeading(heading),
    ...paragraphs.map(renderParagraph),
    code && renderCode(code),
    details && renderDetails(details),
    button && renderButton(button),
    ...footnotes.map(renderFootnote),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Wraps the safe HTML `bodyHtml` in the business's layout, as `{ html, text }`. */
export function renderMail(business, bodyHtml) {
  const header = business.name
    ? `<tr><td bgcolor="${COLORS.brand}" style="padding:16px 24px;border-radius:7px 7px 0 0;${FONT};font-size:18px;font-weight:700;color:#FFFFFF">${escapeText(business.name)}</td></tr>`
    : '';
  const footerText = `${business.name}\n${formatContactLine(business)}`.trim();

  const html = `<!doctype html>
<html lang="en-AU">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>
<body style="margin:0;padding:16px;background:${COLORS.surface}">
<table ${TABLE} align="center" width="100%" bgcolor="#FFFFFF" style="max-width:600px;border:1px solid ${COLORS.line};border-radius:8px">
${header}
<tr><td style="padding:24px;${FONT};font-size:16px;line-height:24px;color:${COLORS.text};word-break:break-word">
${bodyHtml}
</td></tr>
</table>
<p style="margin:16px 0 0;${FONT};font-size:14px;color:${COLORS.muted};text-align:center">${escapeText(footerText)}</p>
</body>
</html>`;

  return {
    html,
    text: `${convertHtmlToText(bodyHtml)}\n\n${footerText}`.trim(),
  };
}
