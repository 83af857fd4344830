import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInboundMail } from '../../../server/mail/parsing/parseInboundMail.js';
import { UnreadableMailError } from '../../../server/mail/parsing/UnreadableMailError.js';
import { damagedMailArbitrary } from '../../support/damageArbitraries.js';
import { fc } from '../../support/property.js';
import { buildMail } from './buildMail.js';

function assertStorable(value) {
  if (typeof value === 'string') {
    assert.ok(value.isWellFormed() && !value.includes('\0'), value);
  } else if (value && typeof value === 'object' && !Buffer.isBuffer(value)) {
    Object.entries(value).flat().forEach(assertStorable);
  }
}

test('a damaged mail gives storable values or an UnreadableMailError', async () => {
  await fc.assert(
    fc.asyncProperty(damagedMailArbitrary, rawMail =>
      parseInboundMail(rawMail).then(assertStorable, error =>
        assert.ok(error instanceof UnreadableMailError, error),
      ),
    ),
    { numRuns: 500 },
  );
});

test('rejects an empty mail', async () => {
  await assert.rejects(parseInboundMail(Buffer.alloc(0)), {
    name: 'UnreadableMailError',
    message: /empty/,
  });
});

test('rejects 5,000 nested multiparts', async () => {
  const body = Array.from(
    { length: 5000 },
    (_, depth) =>
      `--b${depth}\r\nContent-Type: multipart/mixed; boundary=b${depth + 1}\r\n\r\n`,
  ).join('');
  const rawMail = buildMail(
    { 'Content-Type': 'multipart/mixed; boundary=b0' },
    body,
  );
  await assert.rejects(parseInboundMail(rawMail), {
    name: 'UnreadableMailError',
    message: /too many parts/,
  });
});
