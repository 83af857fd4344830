export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** `instant` moved by `durationMs`, which may be negative, as an ISO string. */
export function addDuration(instant, durationMs) {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** "2 h", "45 m" or "1 h 30 m" */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) {
    return `${hours} h`;
  }
  return hours === 0 ? `${minutes} m` : `${hours} h ${minutes} m`;
}
