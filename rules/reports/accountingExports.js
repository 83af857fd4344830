import moment from 'moment-timezone';
import { z } from 'zod';
import { dateSchema } from '../fields.js';

export const EXPORT_LABELS = {
  'gst-summary': 'GST summary',
  payments: 'Payments',
  'xero-invoices': 'Xero invoices',
};

/** "Sales" in Xero's default chart of accounts. */
export const DEFAULT_ACCOUNT_CODE = '200';
export const XERO_DOCUMENTS_PER_FILE = 500;

const JULY = 6;
// Months, BAS quarters and financial years all repeat from 1 July.
const RANGE_PRESETS = [
  { label: 'Last month', monthCount: 1, offset: -1 },
  { label: 'This month', monthCount: 1, offset: 0 },
  { label: 'Last BAS quarter', monthCount: 3, offset: -1 },
  { label: 'This BAS quarter', monthCount: 3, offset: 0 },
  { label: 'Last financial year', monthCount: 12, offset: -1 },
  { label: 'This financial year', monthCount: 12, offset: 0 },
];

/** The usual reporting periods around `today`, each `{ label, from, to }`. */
export function listRangePresets(today) {
  const monthStart = moment.utc(today).startOf('month');
  const monthsSinceJuly = (monthStart.month() - JULY + 12) % 12;

  return RANGE_PRESETS.map(({ label, monthCount, offset }) => {
    const from = monthStart
      .clone()
      .add(offset * monthCount - (monthsSinceJuly % monthCount), 'months');
    const to = from.clone().add(monthCount, 'months').subtract(1, 'day');
    return {
      label,
      from: from.format(moment.HTML5_FMT.DATE),
      to: to.format(moment.HTML5_FMT.DATE),
    };
  });
}

export function getExportFileName({ type, from, to }, suffix = '') {
  return `${type}-${from}-to-${to}${suffix}.csv`;
}

/** Business dates, with both ends included. */
export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    message: 'The end date can’t be before the start date',
    path: ['to'],
  });

export const exportOptionsSchema = dateRangeSchema.safeExtend({
  accountCode: z
    .string()
    .trim()
    .regex(
      /^[a-z\d][\w./-]{0,9}$/i,
      'Enter the code as it is in Xero, like 200',
    )
    .default(DEFAULT_ACCOUNT_CODE),
});
