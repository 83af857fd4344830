export const PRIORITY_LABELS = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  urgent: 'Urgent',
};

export const PRIORITIES = Object.keys(PRIORITY_LABELS);

function compareDescending(left, right) {
  return Number(left < right) - Number(left > right);
}

/** List order: urgent first, then the most recent activity. */
export function compareTickets(left, right) {
  return (
    compareDescending(
      left.priority === 'urgent',
      right.priority === 'urgent',
    ) ||
    compareDescending(left.lastActivityAt, right.lastActivityAt) ||
    compareDescending(left.id, right.id)
  );
}
