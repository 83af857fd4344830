import { formatCents } from '@kelpie/rules/billing/money';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { undoHandIn } from '../../../API/ReportAPI';
import Button from '../../../Control/Button';
import Card from '../../../Control/Card';
import Divider from '../../../Control/Divider';
import ListRow from '../../../Control/ListRow';
import { useConfirm } from '../../../Hooks/useConfirm';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatDayAndTime } from '../../../Utils/formatDate';
import { formatTicketNumber } from '../../../Utils/formatTicketNumber';
import Amount from '../../Invoice/Control/Amount';

const KINDS = {
  payment: { title: 'Cash taken', icon: 'cash-plus' },
  reversal: { title: 'Payment reversed', icon: 'cash-remove' },
  refund: { title: 'Refunded', icon: 'cash-refund' },
  hand_in: { title: 'Handed in', icon: 'cash-check' },
  undone_hand_in: { title: 'Hand-in undone', icon: 'undo' },
};

function describeSource(entry) {
  if (!entry.paymentId) {
    return `Recorded by ${entry.recordedByName}`;
  }
  return entry.ticketId
    ? `${formatTicketNumber(entry.ticketNumber)} · ${entry.customerName}`
    : 'Deleted ticket';
}

const CashEntryCard = ({ entry }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const timeZone = useSelector(selectTimeZone);
  const writeUndo = useServerWrite(undoHandIn);
  const { ticketId, paymentId, amountCents, isUndone } = entry;

  const openPayment = () =>
    navigation.navigate('PaymentDetail', { ticketId, paymentId });

  const confirmUndo = async () => {
    const isConfirmed = await confirm({
      title: 'Undo this hand-in?',
      message: `${formatCents(-amountCents)} goes back on to the cash that they hold.`,
      confirmLabel: 'Undo hand-in',
      isDestructive: true,
    });
    if (isConfirmed) {
      await writeUndo({ userId: entry.userId, entryId: entry.id });
    }
  };

  return (
    <Card isList>
      <ListRow
        {...KINDS[entry.kind]}
        titleVariant="bodyStrong"
        subtitle={`${describeSource(entry)}\n${formatDayAndTime(entry.createdAt, timeZone)}`}
        trailing={<Amount cents={amountCents} />}
        onPress={ticketId ? openPayment : undefined}
      />
      {entry.kind === 'hand_in' && !isUndone && (
        <>
          <Divider />
          <Button title="Undo" variant="text" onPress={confirmUndo} />
        </>
      )}
    </Card>
  );
};

export default CashEntryCard;
