/** "1 ticket", "3 tickets" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-AU')} ${count === 1 ? singular : plural}`;
}
