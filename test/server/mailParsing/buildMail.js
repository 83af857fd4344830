const DEFAULT_HEADERS = {
  From: 'Ann Lee <ann@example.com>',
  To: 'jobs@example.org',
  Subject: 'Leaking tap',
  Date: 'Mon, 4 Jan 2027 09:00:00 +1100',
  'Message-ID': '<first@example.com>',
};

/** Builds a MIME entity. A header whose value is null is omitted. */
export function buildPart(headers, body) {
  const headerLines = Object.entries(headers)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}`);
  return [...headerLines, '', body].join('\r\n');
}

export function buildMail(headers = {}, body = 'The tap leaks.') {
  return Buffer.from(buildPart({ ...DEFAULT_HEADERS, ...headers }, body));
}

export function buildMultipartMail(parts, subtype = 'mixed') {
  return buildMail(
    { 'Content-Type': `multipart/${subtype}; boundary=outer` },
    `${parts.map(part => `--outer\r\n${part}\r\n`).join('')}--outer--\r\n`,
  );
}

export const buildHtmlMail = html =>
  buildMail({ 'Content-Type': 'text/html' }, html);

export const buildTypedPart = (mimeType, body) =>
  buildPart({ 'Content-Type': mimeType }, body);

export const PHOTO = Buffer.from([0xff, 0xd8, 0x00, 0x0d, 0x0a, 0xff, 0xd9]);

export const buildPhotoPart = (fileName = null, content = PHOTO) =>
  buildPart(
    {
      'Content-Type': 'image/jpeg',
      'Content-Disposition':
        fileName && `inline; filename*=utf-8''${encodeURIComponent(fileName)}`,
      'Content-Transfer-Encoding': 'base64',
    },
    content.toString('base64'),
  );
