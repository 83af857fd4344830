/** "2 h", "45 m" or "1 h 30 m" */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) {
    return `${hours} h`;
  }
  return hours === 0 ? `${minutes} m` : `${hours} h ${minutes} m`;
}
