import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInboundMail } from '../../../server/mail/parsing/parseInboundMail.js';
import { buildMail } from './buildMail.js';

const parseHeaders = headers => parseInboundMail(buildMail(headers));

for (const [description, headers, expected] of [
  [
    'From, in lower case',
    { From: 'Ann Lee <Ann@Example.COM>' },
    { name: 'Ann Lee', email: 'ann@example.com' },
  ],
  [
    'Reply-To when there is one',
    { 'Reply-To': 'Bo Tran <bo@example.com>' },
    { name: 'Bo Tran', email: 'bo@example.com' },
  ],
  [
    'not named after the website that sent the form',
    { From: 'Website <jobs@example.org>', 'Reply-To': 'bo@example.com' },
    { name: '', email: 'bo@example.com' },
  ],
  [
    'named by From when Reply-To repeats its address',
    { 'Reply-To': 'ANN@example.com' },
    { name: 'Ann Lee', email: 'ann@example.com' },
  ],
  [
    'From when Reply-To holds no address',
    { 'Reply-To': 'not given' },
    { name: 'Ann Lee', email: 'ann@example.com' },
  ],
]) {
  test(`the sender is ${description}`, async () => {
    assert.deepEqual((await parseHeaders(headers)).sender, expected);
  });
}

test('rejects a message without a sender', async () => {
  await assert.rejects(parseHeaders({ From: null }), {
    name: 'UnreadableMailError',
    message: /no sender/,
  });
});

test('flattens groups and repeated Cc headers', async () => {
  const { cc } = await parseHeaders({
    Cc: 'Owners: a@example.com, B@example.com;',
    CC: 'c@example.com',
  });
  assert.deepEqual(
    cc.map(({ email }) => email),
    ['a@example.com', 'b@example.com', 'c@example.com'],
  );
});

test('a missing subject is empty', async () => {
  assert.equal((await parseHeaders({ Subject: null })).subject, '');
});

test('a subject is one line without NUL characters', async () => {
  const { subject } = await parseHeaders({
    Subject: '=?utf-8?Q?No=00=0D=0Awater?=',
  });
  assert.equal(subject, 'No water');
});

test('a missing Message-ID is null', async () => {
  assert.equal((await parseHeaders({ 'Message-ID': null })).messageId, null);
});

test('lists each referenced ID once, nearest first', async () => {
  const { referencedMessageIds } = await parseHeaders({
    'In-Reply-To': '<c@x> (sent on Monday)',
    References: '<a@x><b@x>,\r\n <c@x>',
  });
  assert.deepEqual(referencedMessageIds, ['<c@x>', '<b@x>', '<a@x>']);
});
