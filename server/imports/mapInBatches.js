import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 250;

/** `items.map(mapItem)`, yielding to the event loop between batches so that other requests are served. */
export async function mapInBatches(items, mapItem) {
  const results = [];
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    if (results.length % BATCH_SIZE === 0) {
      await setImmediate();
    }
  }
  return results;
}
