import { addDays } from '../dates/businessTime.js';

/** The groups of unpaid invoices, by days past the due date. */
export const INVOICE_AGES = {
  current: { label: 'Not overdue', maxDays: 0 },
  days1To30: { label: '1–30 days overdue', minDays: 1, maxDays: 30 },
  days31To60: { label: '31–60 days overdue', minDays: 31, maxDays: 60 },
  over60Days: { label: '61+ days overdue', minDays: 61 },
};

/** The first and last due dates of `age`. An open end is undefined. */
export function getDueDateRange(age, today) {
  const { minDays, maxDays } = INVOICE_AGES[age];
  const toDueDate = days =>
    days === undefined ? undefined : addDays(today, -days);
  return { from: toDueDate(maxDays), to: toDueDate(minDays) };
}
