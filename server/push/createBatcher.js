import { setImmediate, setTimeout } from 'node:timers/promises';

/**
 * Collects items for `delayMs`, or for one turn of the event loop, and passes
 * them to `processBatch`. Batches run one at a time, in order.
 */
export function createBatcher({ processBatch, onError, delayMs }) {
  const pendingItems = [];
  let lastBatch = Promise.resolve();

  async function runBatch() {
    await (delayMs ? setTimeout(delayMs) : setImmediate());
    await processBatch(pendingItems.splice(0));
  }

  return {
    add(item) {
      if (pendingItems.length === 0) {
        lastBatch = lastBatch.then(runBatch).catch(onError);
      }
      pendingItems.push(item);
    },

    /** Resolves when every item added so far has been processed. */
    flush: () => lastBatch,
  };
}
