const DOUBLE_TAP_INTERVAL_MS = 400;

const listeners = new Set();
let recentTap = null;
let timeoutId;

function setRecentTap(tap) {
  recentTap = tap;
  listeners.forEach(listener => listener());
}

/** Keeps the position of a press `event` for as long as another would make it a double tap. */
export function recordTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A press by a keyboard or a screen reader has no position.
  if (pageY) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => setRecentTap(null), DOUBLE_TAP_INTERVAL_MS);
    setRecentTap({ pageX, pageY });
  }
}

/** Returns `{ pageX, pageY }`, or null. */
export function getRecentTap() {
  return recentTap;
}

export function subscribeToRecentTap(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
