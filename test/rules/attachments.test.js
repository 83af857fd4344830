import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MAX_ATTACHMENT_BYTES,
  formatFileSize,
} from '@kelpie/rules/tickets/attachments';

for (const [sizeBytes, expectedText] of [
  [1, '1 kB'],
  [217_000, '212 kB'],
  [1_023_000, '1 MB'],
  [3_600_000, '3.4 MB'],
  [MAX_ATTACHMENT_BYTES, '25 MB'],
]) {
  test(`${sizeBytes} bytes is shown as ${expectedText}`, () => {
    assert.equal(formatFileSize(sizeBytes), expectedText);
  });
}
