import { formatLongDate } from '@kelpie/rules/billing/documentText';
import { formatCents } from '@kelpie/rules/billing/money';
import InvoiceChip from '../Control/InvoiceChip';
import RecordSummary from '../Control/RecordSummary';

function getDetail(invoice) {
  switch (invoice.status) {
    case 'void':
      return invoice.voidReason;
    case 'paid':
      return invoice.adjustedCents === 0
        ? `Includes ${formatCents(invoice.gstCents)} GST`
        : `Adjusted to ${formatCents(invoice.paidCents)}`;
    default:
      return `${formatCents(invoice.balanceCents)} due ${formatLongDate(invoice.dueDate)}`;
  }
}

const InvoiceSummary = ({ invoice }) => (
  <RecordSummary
    title={invoice.number}
    cents={invoice.totalCents}
    isCancelled={invoice.status === 'void'}
    chip={<InvoiceChip invoice={invoice} />}
    detail={getDetail(invoice)}
  />
);

export default InvoiceSummary;
