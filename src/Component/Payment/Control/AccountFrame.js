import Banner from '../../../Control/Banner';
import Screen from '../../../Control/Screen';
import SyncBanner from '../../../Control/SyncBanner';
import { formatTicketLabel } from '../../../Utils/formatTicketNumber';
import CreditBanner from './CreditBanner';

/** A Screen about a ticket's money, which names the ticket and shows any overpayment. */
const AccountFrame = ({ ticket, children, ...screenProps }) => (
  <Screen
    subtitle={formatTicketLabel(ticket)}
    banner={<SyncBanner />}
    {...screenProps}
  >
    {ticket.isUnavailable && (
      <Banner
        isInline
        tone="warning"
        icon="account-switch-outline"
        message="This ticket was deleted or reassigned. You can still record money that you took."
      />
    )}
    <CreditBanner ticket={ticket} />
    {children}
  </Screen>
);

export default AccountFrame;
