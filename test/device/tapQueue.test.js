import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTapQueue } from '../../device/push/createTapQueue.js';

function recordTapIds(queue) {
  const ids = [];
  queue.subscribe(({ id }) => ids.push(id));
  return ids;
}

test('a tap with no subscriber reaches the next one', () => {
  const queue = createTapQueue();
  const unsubscribe = queue.subscribe(assert.fail);
  unsubscribe();

  queue.add({ id: 'a' });

  assert.deepEqual(recordTapIds(queue), ['a']);
});

test('a tap that is reported twice is delivered once', () => {
  const queue = createTapQueue();
  const ids = recordTapIds(queue);

  queue.add({ id: 'a' });
  queue.add({ id: 'a' });

  assert.deepEqual(ids, ['a']);
});
