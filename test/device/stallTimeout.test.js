import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runWithStallTimeout } from '../../device/files/stallTimeout.js';

const startTransfer = context => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const transfer = { abort: context.mock.fn() };
  transfer.promise = new Promise(resolve => {
    transfer.resolve = resolve;
  });
  transfer.result = runWithStallTimeout(resetTimeout => {
    transfer.reportProgress = resetTimeout;
    return transfer;
  });
  return transfer;
};

test('a transfer without progress for 60 s is aborted', async context => {
  const transfer = startTransfer(context);

  context.mock.timers.tick(60_000);

  await assert.rejects(transfer.result, /stalled/);
  assert.equal(transfer.abort.mock.callCount(), 1);
});

test('a transfer with progress may take longer than 60 s', async context => {
  const transfer = startTransfer(context);

  context.mock.timers.tick(59_000);
  transfer.reportProgress();
  context.mock.timers.tick(59_000);
  transfer.resolve({ status: 200 });

  assert.deepEqual(await transfer.result, { status: 200 });
});
