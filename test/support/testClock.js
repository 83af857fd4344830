/** A clock that runs in real time and can also be moved. */
export function createTestClock() {
  let offsetMs = 0;

  return {
    now: () => new Date(Date.now() + offsetMs).toISOString(),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}
