import {
  formatLongDate,
  listInvoiceTotalRows,
} from '@kelpie/rules/billing/documentText';
import { useState } from 'react';
import AmountRow from '../../Control/AmountRow';
import Banner from '../../Control/Banner';
import Card from '../../Control/Card';
import RowSection from '../../Control/RowSection';
import { useAccount } from '../../Hooks/useAccount';
import AccountFrame from '../Payment/Control/AccountFrame';
import MissingTicketScreen from '../TicketDetail/MissingTicketScreen';
import AmountCard from './Control/AmountCard';
import InvoiceChip from './Control/InvoiceChip';
import MailStatusCard from './Control/MailStatusCard';
import TotalRows from './Control/TotalRows';
import LineRow from './Items/LineRow';
import InvoiceFooter from './Page/InvoiceFooter';
import InvoiceHistory from './Page/InvoiceHistory';
import InvoiceMenu from './Page/InvoiceMenu';

const InvoiceScreen = ({ route }) => {
  const { ticketId, invoiceId } = route.params;
  const ticket = useAccount(ticketId);
  const invoice = ticket?.invoices.find(({ id }) => id === invoiceId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!invoice?.number) {
    return <MissingTicketScreen ticketId={ticketId} />;
  }
  const isUnpaid = invoice.status === 'sent';

  return (
    <AccountFrame
      ticket={ticket}
      title={invoice.number}
      actions={[
        {
          icon: 'dots-vertical',
          label: 'Invoice actions',
          onPress: () => setIsMenuOpen(true),
        },
      ]}
      footer={<InvoiceFooter ticket={ticket} invoice={invoice} />}
    >
      <AmountCard
        label={isUnpaid ? `Owed by ${invoice.buyer.name}` : invoice.buyer.name}
        cents={
          isUnpaid
            ? invoice.balanceCents
            : invoice.totalCents + invoice.adjustedCents
        }
        color={invoice.status === 'void' ? 'muted' : 'text'}
      >
        <InvoiceChip invoice={invoice} />
      </AmountCard>
      {invoice.status === 'void' && (
        <Banner
          isInline
          tone="neutral"
          icon="cancel"
          message={`Voided: ${invoice.voidReason}`}
        />
      )}
      <Card>
        <AmountRow label="Issued" value={formatLongDate(invoice.issueDate)} />
        <AmountRow label="Due" value={formatLongDate(invoice.dueDate)} />
      </Card>
      <MailStatusCard ticket={ticket} documentId={invoice.id} />
      <RowSection
        title="Lines"
        items={invoice.lines}
        renderRow={line => <LineRow line={line} />}
      />
      <Card>
        <TotalRows rows={listInvoiceTotalRows(invoice)} />
      </Card>
      <InvoiceHistory ticket={ticket} invoice={invoice} />
      <InvoiceMenu
        ticket={ticket}
        invoice={invoice}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </AccountFrame>
  );
};

export default InvoiceScreen;
