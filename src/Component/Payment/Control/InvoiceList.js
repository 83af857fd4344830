import { useNavigation } from '@react-navigation/native';
import Card from '../../../Control/Card';
import SectionTitle from '../../../Control/SectionTitle';
import InvoiceSummary from '../../Invoice/Items/InvoiceSummary';

const InvoiceList = ({ ticket, invoices }) => {
  const navigation = useNavigation();

  return (
    <>
      {invoices.length > 0 && <SectionTitle>Invoices</SectionTitle>}
      {invoices.map(invoice => (
        <Card
          key={invoice.id}
          onPress={() =>
            navigation.navigate('Invoice', {
              ticketId: ticket.id,
              invoiceId: invoice.id,
            })
          }
        >
          <InvoiceSummary invoice={invoice} />
        </Card>
      ))}
    </>
  );
};

export default InvoiceList;
