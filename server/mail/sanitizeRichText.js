import sanitizeHtml from 'sanitize-html';

const MAX_NESTING_DEPTH = 20;
const ABSOLUTE_LINK = /^(https?:\/\/|mailto:|tel:)/i;

function transformLink(tagName, { href = '' }) {
  return ABSOLUTE_LINK.test(href.trim())
    ? { tagName, attribs: { href: href.trim() } }
    : { tagName: 'span', attribs: {} };
}

// Pasted blocks become plain lines, or their words would run together.
const PASTED_BLOCK_TAGS = 'h1 h2 h3 h4 h5 h6 blockquote pre td th dt dd';

const OPTIONS = {
  allowedTags: 'a b strong i em u ul ol li p div br'.split(' '),
  allowedAttributes: { a: ['href'] },
  nonTextTags: ['script', 'style', 'textarea', 'option', 'title'],
  nestingLimit: MAX_NESTING_DEPTH,
  transformTags: {
    a: transformLink,
    ...Object.fromEntries(
      PASTED_BLOCK_TAGS.split(' ').map(tag => [tag, 'div']),
    ),
  },
};

/** Reduces `html` to what the app's editor offers: emphasis, lists and links. */
export function sanitizeRichText(html) {
  return sanitizeHtml(html, OPTIONS).trim();
}
