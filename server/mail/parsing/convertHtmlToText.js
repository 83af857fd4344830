import { compile } from 'html-to-text';
import { DomUtils, Parser } from 'htmlparser2';

const MAX_LINE_COUNT = 100_000;
const MAX_HTML_LENGTH = 2_000_000;
const MAX_NESTING_COST = 100_000_000;

const LINK_SCHEME = /^(https?:\/\/|mailto:|tel:)/i;
const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const SINGLE_SPACED = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const normalizeLink = link =>
  link
    .trim()
    .replace(LINK_SCHEME, '')
    .replace(/^\+61/, '0')
    .replace(/^www\.|[\s()/-]/g, '')
    .toLowerCase();

/** Writes "label (target)", or only the label when it spells the target. */
function formatLink(element, walk, builder) {
  const target = element.attribs.href?.trim() ?? '';
  const label = DomUtils.textContent(element);
  walk(element.children, builder);
  if (
    LINK_SCHEME.test(target) &&
    normalizeLink(label) !== normalizeLink(target)
  ) {
    builder.addInline(` (${target.replace(/^(mailto|tel):/i, '')})`);
  }
}

const convertDocument = compile({
  wordwrap: false,
  // A body is several documents joined, with text outside any <body>.
  baseElements: { selectors: [] },
  limits: { maxInputLength: undefined },
  formatters: { link: formatLink },
  selectors: [
    { selector: 'a', format: 'link' },
    { selector: 'img', format: 'skip' },
    { selector: 'title', format: 'skip' },
    { selector: 'tr', format: 'block', options: SINGLE_SPACED },
    // Outlook writes each line as a paragraph.
    { selector: 'p.MsoNormal', format: 'block', options: SINGLE_SPACED },
    ...['address', 'center', 'dd', 'dt'].map(selector => ({
      selector,
      format: 'block',
      options: SINGLE_SPACED,
    })),
    ...['td', 'th'].map(selector => ({
      selector,
      format: 'inlineSurround',
      options: { prefix: '', suffix: ' ' },
    })),
    ...HEADINGS.map(selector => ({ selector, options: { uppercase: false } })),
  ],
});

/**
 * html-to-text recurses, and indents each line again at every level of a quote
 * or list, so a line costs up to the square of its depth. A tag counts as a line.
 */
function isWithinLimits(html) {
  let depth = 0;
  let lineCount = 0;
  let nestingCost = 0;
  const isExceeded = () =>
    lineCount > MAX_LINE_COUNT || nestingCost > MAX_NESTING_COST;
  const addLines = count => {
    lineCount += count;
    nestingCost += count * depth ** 2;
    if (isExceeded()) {
      parser.pause();
    }
  };
  const parser = new Parser({
    onopentagname() {
      depth += 1;
      addLines(1);
    },
    onclosetag() {
      depth -= 1;
    },
    ontext(text) {
      nestingCost += text.length * depth;
      addLines(text.split('\n').length - 1);
    },
  });
  parser.end(html);
  return !isExceeded();
}

/** Returns the text of `html`, or null when it is too large or too deep. */
export function convertHtmlToText(html) {
  return html.length <= MAX_HTML_LENGTH && isWithinLimits(html)
    ? convertDocument(html)
    : null;
}
