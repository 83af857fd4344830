import { getBusinessSetupError } from '@kelpie/rules/billing/invoice';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Button from '../../../Control/Button';
import EmptyState from '../../../Control/EmptyState';
import RowSection from '../../../Control/RowSection';
import { selectBusiness } from '../../../Redux/selectors';
import LineEditor from '../../Invoice/Control/LineEditor';
import MailStatusCard from '../../Invoice/Control/MailStatusCard';
import InvoiceQuoteButton from '../../Quotes/Control/InvoiceQuoteButton';
import AcceptedQuote from '../../Quotes/Page/AcceptedQuote';
import InvoiceList from '../Control/InvoiceList';
import PaymentFrame from '../Control/PaymentFrame';
import SetupBanner from '../Control/SetupBanner';
import TimerBanner from '../Control/TimerBanner';
import LineCheckRow from '../Items/LineCheckRow';
import { useInvoiceDraft } from '../useInvoiceDraft';
import InvoiceTabFooter from './InvoiceTabFooter';

const InvoiceTab = ({ ticket, frame }) => {
  const business = useSelector(selectBusiness);
  const draft = useInvoiceDraft(ticket);
  const { acceptedQuote, timeLines, partLines } = draft;
  const { email } = ticket.customer;
  const setupError =
    business && getBusinessSetupError(business, draft.pricedLines);
  const issuedInvoices = ticket.invoices.filter(
    ({ status }) => status !== 'draft',
  );
  const [lastInvoice] = issuedInvoices.slice(-1);
  const hasLines = draft.pricedLines.length > 0;
  const hasWork =
    Boolean(acceptedQuote) || timeLines.length > 0 || partLines.length > 0;

  const renderOfferedLine = line => (
    <LineCheckRow
      line={line}
      excludedIds={draft.excludedIds}
      onChange={excludedIds => draft.updateDraft({ excludedIds })}
    />
  );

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
    if (acceptedQuote) {
      return <InvoiceQuoteButton ticket={ticket} quote={acceptedQuote} />;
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
      {acceptedQuote ? (
        <AcceptedQuote quote={acceptedQuote} />
      ) : (
        <TimerBanner ticket={ticket} />
      )}
      <InvoiceList ticket={ticket} invoices={issuedInvoices} />
      {lastInvoice && (
        <MailStatusCard ticket={ticket} documentId={lastInvoice.id} />
      )}
      {!lastInvoice && !hasLines && !hasWork && (
        <EmptyState
          icon="file-document-outline"
          title="Nothing to invoice yet"
          message="Log billable time or a part on this ticket, or add a line item."
        />
      )}
      <RowSection
        title="Billable time"
        items={timeLines}
        renderRow={renderOfferedLine}
      />
      <RowSection
        title="Parts"
        items={partLines}
        renderRow={renderOfferedLine}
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
