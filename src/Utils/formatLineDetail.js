import { formatQuantity } from '@kelpie/rules/billing/lineItems';
import { formatCents } from '@kelpie/rules/billing/money';
import { formatDay } from './formatDate';

/** "1 × $68.00" or, for time, "Today · 2 h at $100.00". */
export function formatLineDetail(line, timeZone) {
  const quantity = formatQuantity(line);
  const unitPrice = formatCents(line.unitCents);
  return line.timeEntryId
    ? `${formatDay(line.workDate, timeZone)} · ${quantity} at ${unitPrice}`
    : `${quantity} × ${unitPrice}`;
}
