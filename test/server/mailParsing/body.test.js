import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInboundMail } from '../../../server/mail/parsing/parseInboundMail.js';
import { UnreadableMailError } from '../../../server/mail/parsing/UnreadableMailError.js';
import {
  buildHtmlMail,
  buildMail,
  buildMultipartMail,
  buildPhotoPart,
  buildTypedPart,
} from './buildMail.js';

const parseText = async rawMail => (await parseInboundMail(rawMail)).text;

for (const [charset, body, expected] of [
  ['windows-1252', 'it=92s 9=9611am', 'it’s 9–11am'],
  ['iso-8859-1', 'the caf=E9=92s tap', 'the café’s tap'],
  ['iso-8859-7', '=ED=E5=F1=FC', 'νερό'],
  ['gb2312', '=C4=E3=BA=C3', '你好'],
  ['x-unknown', 'caf=C3=A9', 'café'],
]) {
  test(`decodes a body in ${charset}`, async () => {
    const headers = {
      'Content-Type': `text/plain; charset=${charset}`,
      'Content-Transfer-Encoding': 'quoted-printable',
    };
    assert.equal(await parseText(buildMail(headers, body)), expected);
  });
}

for (const [behaviour, html, expected] of [
  ['keeps the case of a heading', '<h1>No water</h1>Help', 'No water\n\nHelp'],
  [
    'omits images, scripts, styles and the title',
    '<title>T</title><style>p{}</style><script>a()</script><img src="https://example.com/t.gif">Hi',
    'Hi',
  ],
  [
    'shows the target of a link',
    '<a href="https://example.com/a?b=1&amp;c=2">Photos</a>',
    'Photos (https://example.com/a?b=1&c=2)',
  ],
  [
    'shows a target once when the label spells it',
    '<a href="http://www.example.com/">example.com</a> <a href="tel:+61491570006">0491 570 006</a>',
    'example.com 0491 570 006',
  ],
  [
    'omits a target that is not a web, mail or phone link',
    '<a href="data:text/html,x">Open</a>',
    'Open',
  ],
  [
    'puts each table row on a line',
    '<table><tr><th>Name</th><td>Ann</td></tr><tr><th>Suburb</th><td>Kew</td></tr></table>',
    'Name Ann\nSuburb Kew',
  ],
  [
    'marks a block quote',
    'Yes<blockquote>Friday?</blockquote>',
    'Yes\n\n> Friday?',
  ],
]) {
  test(`HTML conversion ${behaviour}`, async () => {
    assert.equal(await parseText(buildHtmlMail(html)), expected);
  });
}

for (const [mimeType, body] of [
  ['text/plain', 'After'],
  ['text/html', '<html><body>After</body></html>'],
]) {
  test(`keeps ${mimeType} that follows a photo`, async () => {
    const rawMail = buildMultipartMail([
      buildTypedPart('text/plain', 'Before <3'),
      buildPhotoPart(),
      buildTypedPart(mimeType, body),
    ]);
    assert.match(await parseText(rawMail), /^Before <3\n+After$/);
  });
}

const DEEP_HTML = `${'<div>'.repeat(200_000)}Deep`;

for (const [condition, html, expected] of [
  ['has text', '<p>Formatted</p>', 'Formatted'],
  ['is empty', '<p>&nbsp;</p>', 'Plain'],
  ['is nested too deeply', DEEP_HTML, 'Plain'],
]) {
  test(`reads "${expected}" when the HTML alternative ${condition}`, async () => {
    const parts = [
      buildTypedPart('text/plain', 'Plain'),
      buildTypedPart('text/html', html),
    ];
    assert.equal(
      await parseText(buildMultipartMail(parts, 'alternative')),
      expected,
    );
  });
}

for (const [limit, html] of [
  ['depth', DEEP_HTML],
  ['line count', '<br>'.repeat(100_001)],
  ['length', 'a'.repeat(2_000_001)],
  ['picture count', '<img src="data:image/png;base64,AA">'.repeat(1001)],
]) {
  test(`rejects an HTML-only mail over the ${limit} limit`, async () => {
    await assert.rejects(
      parseInboundMail(buildHtmlMail(html)),
      UnreadableMailError,
    );
  });
}

test('removes NUL characters', async () => {
  assert.equal(await parseText(buildMail({}, 'No\0 water')), 'No water');
});

test('truncates a huge body and attaches all of it', async () => {
  const body = `a${'😀'.repeat(60_000)}`;
  const { text, attachments } = await parseInboundMail(buildMail({}, body));
  assert.ok(text.length < body.length && text.isWellFormed());
  assert.ok(text.endsWith('[The rest is in “Full message.txt”.]'));
  assert.equal(attachments[0].content.toString(), body);
});
