import { getBusinessSetupError } from '@kelpie/rules/billing/invoice';
import { DEFAULT_VALIDITY_DAYS } from '@kelpie/rules/billing/quote';
import { addDays } from '@kelpie/rules/dates/businessTime';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../Control/AppText';
import DateField from '../../Control/DateField';
import EmptyState from '../../Control/EmptyState';
import Screen from '../../Control/Screen';
import SyncBanner from '../../Control/SyncBanner';
import { updateQuoteDraft } from '../../Controller/Billing/quoteDraft';
import { useAction } from '../../Hooks/useAction';
import { useTicket } from '../../Hooks/useTicket';
import { selectQuoteDraft } from '../../Redux/quoteSelectors';
import { selectBusiness, selectTimeZone } from '../../Redux/selectors';
import { getToday } from '../../Utils/formatDate';
import { formatTicketLabel } from '../../Utils/formatTicketNumber';
import LineEditor from '../Invoice/Control/LineEditor';
import SetupBanner from '../Payment/Control/SetupBanner';
import MissingTicketScreen from '../TicketDetail/MissingTicketScreen';
import NewQuoteFooter from './Page/NewQuoteFooter';

const NewQuoteScreen = ({ route }) => {
  const { ticketId } = route.params;
  const dispatch = useDispatch();
  const runAction = useAction();
  const ticket = useTicket(ticketId);
  const business = useSelector(selectBusiness);
  const today = getToday(useSelector(selectTimeZone));
  const draft = useSelector(state => selectQuoteDraft(state, ticketId));

  if (!ticket) {
    return <MissingTicketScreen ticketId={ticketId} />;
  }
  const { email } = ticket.customer;
  const hasLines = draft.lines.length > 0;
  const setupError = business && getBusinessSetupError(business, draft.lines);
  const expiryDate =
    draft.expiryDate >= today
      ? draft.expiryDate
      : addDays(today, DEFAULT_VALIDITY_DAYS);

  return (
    <Screen
      title="New quote"
      subtitle={formatTicketLabel(ticket)}
      banner={<SyncBanner />}
      footer={
        hasLines && (
          <NewQuoteFooter
            ticket={ticket}
            draft={{ ...draft, expiryDate }}
            isDisabled={Boolean(setupError)}
          />
        )
      }
    >
      {setupError && <SetupBanner message={setupError} />}
      {!hasLines && (
        <EmptyState
          icon="file-sign"
          title="Quote a fixed price"
          message="Add a line for the labour and for each part. The customer accepts or declines from their email."
        />
      )}
      <LineEditor
        lines={draft.lines}
        onChange={lines => dispatch(updateQuoteDraft(ticketId, { lines }))}
      />
      {hasLines && (
        <>
          <DateField
            label="Valid until"
            value={expiryDate}
            minimumDate={today}
            onChange={date =>
              runAction(updateQuoteDraft(ticketId, { expiryDate: date }))
            }
          />
          <AppText variant="caption" color="muted" align="center">
            {email
              ? `The quote goes to ${email}`
              : 'This customer has no email address. Issue the quote, then share its PDF.'}
          </AppText>
        </>
      )}
    </Screen>
  );
};

export default NewQuoteScreen;
