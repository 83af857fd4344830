// Control characters other than tab and newline, byte order marks, and the
// placeholder that Apple Mail leaves at the position of an attachment.
const UNPRINTABLE = /[^\P{Cc}\t\n]|[\uFEFF\uFFFC]/gu;

/** PostgreSQL rejects NUL characters and lone surrogates. */
const removeUnprintable = text => text.replace(UNPRINTABLE, '').toWellFormed();

/** Returns storable text with at most one blank line between paragraphs. */
export function cleanText(text) {
  return removeUnprintable(text.replace(/\r\n?/g, '\n'))
    .replaceAll('\u00A0', ' ')
    .split('\n')
    .map(line => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Returns one storable line of at most `maxLength` UTF-16 code units. */
export function cleanLine(text, maxLength) {
  return removeUnprintable(
    text.replace(/\s+/g, ' ').slice(0, maxLength),
  ).trim();
}
