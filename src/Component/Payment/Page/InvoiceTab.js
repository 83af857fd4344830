import { getBusinessSetupError } from '@kelpie/rules/invoice';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import EmptyState from '../../../Control/EmptyState';
import RowSection from '../../../Control/RowSection';
import { useInvoiceDraft } from '../../../Hooks/useInvoiceDraft';
import { selectBusiness } from '../../../Redux/selectors';
import LineEditor from '../../Invoice/Control/LineEditor';
import MailStatusCard from '../../Invoice/Control/MailStatusCard';
import InvoiceList from '../Control/InvoiceList';
import PaymentFrame from '../Control/PaymentFrame';
import SetupBanner from '../Control/SetupBanner';
import TimerBanner from '../Control/TimerBanner';
import LineCheckRow from '../Items/LineCheckRow';
import InvoiceTabFooter from './InvoiceTabFooter';

const InvoiceTab = ({ ticket, frame }) => {
  const business = useSelector(selectBusiness);
  const draft = useInvoiceDraft(ticket);
  const { email } = ticket.customer;
  const setupError =
    business && getBusinessSetupError(business, draft.pricedLines);
  const issuedInvoices = ticket.invoices.filter(
    ({ status }) => status !== 'draft',
  );
  const [lastInvoice] = issuedInvoices.slice(-1);
  const hasLines = draft.pricedLines.length > 0;

  const renderFooter = () => {
    if (hasLines) {
      return (
        <InvoiceTabFooter
          ticket={ticket}
          draft={draft}
          isDisabled={Boolean(setupError)}
        />
      );
    }
    return (
      ticket.balanceCents > 0 && (
        <Button
          title="Take payment"
          onPress={() => frame.onTabChange('cash')}
        />
      )
    );
  };

  return (
    <PaymentFrame {...frame} footer={renderFooter()}>
      {setupError && <SetupBanner message={setupError} />}
      <TimerBanner ticket={ticket} />
      <InvoiceList ticket={ticket} invoices={issuedInvoices} />
      {lastInvoice && (
        <MailStatusCard ticket={ticket} documentId={lastInvoice.id} />
      )}
      {!lastInvoice && !hasLines && draft.timeLines.length === 0 && (
        <EmptyState
          icon="file-document-outline"
          title="Nothing to invoice yet"
          message="Log billable time on this ticket, or add a line item."
        />
      )}
      <RowSection
        title="Billable time"
        items={draft.timeLines}
        renderRow={line => (
          <LineCheckRow line={line} recordId={line.timeEntryId} draft={draft} />
        )}
      />
      <LineEditor
        lines={draft.lines}
        onChange={lines => draft.updateDraft({ lines })}
      />
      {hasLines && (
        <AppText variant="caption" color="muted" align="center">
          {email
            ? `The invoice goes to ${email}`
            : 'This customer has no email address. Issue the invoice, then share its PDF.'}
        </AppText>
      )}
    </PaymentFrame>
  );
};

export default InvoiceTab;
