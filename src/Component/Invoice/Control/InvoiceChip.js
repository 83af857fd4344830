import { isAdjustedToZero, isOverdue } from '@kelpie/rules/billing/invoice';
import { useSelector } from 'react-redux';
import Chip from '../../../Control/Chip';
import { selectTimeZone } from '../../../Redux/selectors';
import { getToday } from '../../../Utils/formatDate';

function getChipProps(invoice, today) {
  if (invoice.status === 'void') {
    return { label: 'Void', tone: 'neutral' };
  }
  if (isAdjustedToZero(invoice)) {
    return { label: 'Nothing to pay', tone: 'neutral' };
  }
  if (invoice.status === 'paid') {
    return { label: 'Paid', tone: 'success', icon: 'check' };
  }
  if (isOverdue(invoice, today)) {
    return { label: 'Overdue', tone: 'danger' };
  }
  return {
    label: invoice.paidCents > 0 ? 'Part paid' : 'Unpaid',
    tone: 'warning',
  };
}

const InvoiceChip = ({ invoice }) => {
  const timeZone = useSelector(selectTimeZone);

  return <Chip {...getChipProps(invoice, getToday(timeZone))} />;
};

export default InvoiceChip;
