/** The two kinds of time, as the totals and the bars show them. `color` is a palette key. */
export const SERIES = [
  { field: 'billableMinutes', label: 'Billable', color: 'link' },
  { field: 'nonBillableMinutes', label: 'Non-billable', color: 'accent' },
];
