// Progress counts bytes handed to the socket, and on a weak signal its buffer can
// take far longer to drain than an API call's 20 s timeout.
const STALL_TIMEOUT_MS = 60_000;

/**
 * Runs `startTransfer(resetTimeout)`, which returns `{ promise, abort }`. Aborts
 * it and rejects when `resetTimeout` isn't called for STALL_TIMEOUT_MS.
 */
export const runWithStallTimeout = startTransfer =>
  new Promise((resolve, reject) => {
    let timeoutId;
    const resetTimeout = () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => {
        reject(new Error(`Transfer stalled for ${STALL_TIMEOUT_MS} ms`));
        transfer.abort();
      }, STALL_TIMEOUT_MS);
    };

    const transfer = startTransfer(resetTimeout);
    resetTimeout();
    transfer.promise
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
