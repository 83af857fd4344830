import { listInvoiceAdjustments } from '@kelpie/rules/billing/invoice';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { getPdfFile } from '../../../API/BillingAPI';
import Button from '../../../Control/Button';
import Card from '../../../Control/Card';
import SectionTitle from '../../../Control/SectionTitle';
import { shareServerFile } from '../../../Controller/Files/serverFiles';
import PaymentSummary from '../../Payment/Items/PaymentSummary';
import RecordSummary from '../Control/RecordSummary';

function listInvoicePayments({ payments, allocations }, invoice) {
  const allocatedIds = allocations
    .filter(({ invoiceId }) => invoiceId === invoice.id)
    .map(({ paymentId }) => paymentId);
  return payments.filter(
    ({ id, invoiceId }) =>
      invoiceId === invoice.id || allocatedIds.includes(id),
  );
}

/** An invoice's adjustment notes and payments. */
const InvoiceHistory = ({ ticket, invoice }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const notes = listInvoiceAdjustments(ticket, invoice);
  const payments = listInvoicePayments(ticket, invoice);

  return (
    <>
      {notes.length > 0 && <SectionTitle>Adjustment notes</SectionTitle>}
      {notes.map(note => (
        <Card key={note.id}>
          <RecordSummary
            title={note.number}
            cents={note.totalCents}
            detail={note.reason}
          />
          <Button
            title="Share adjustment note"
            icon="share-variant-outline"
            variant="text"
            onPress={() =>
              dispatch(shareServerFile(getPdfFile('adjustment-notes', note)))
            }
          />
        </Card>
      ))}
      {payments.length > 0 && <SectionTitle>Payments</SectionTitle>}
      {payments.map(payment => (
        <Card
          key={payment.id}
          onPress={() =>
            navigation.navigate('PaymentDetail', {
              ticketId: ticket.id,
              paymentId: payment.id,
            })
          }
        >
          <PaymentSummary ticket={ticket} payment={payment} />
        </Card>
      ))}
    </>
  );
};

export default InvoiceHistory;
