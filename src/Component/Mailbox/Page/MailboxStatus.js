import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import Chip from '../../../Control/Chip';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatDayAndTime } from '../../../Utils/formatDate';

function describeMailbox({
  readsImap,
  acceptsPipedMail,
  lastReadAt,
  lastError,
}) {
  if (readsImap && lastError) {
    return { label: 'Can’t be read', tone: 'danger', detail: lastError };
  }
  if (readsImap) {
    return {
      label: lastReadAt ? 'Connected' : 'Connecting',
      tone: lastReadAt ? 'success' : 'neutral',
      detail: 'New email becomes a ticket as it arrives.',
    };
  }
  if (acceptsPipedMail) {
    return {
      label: 'Direct delivery',
      tone: 'info',
      detail:
        'Your mail server hands each email to Kelpie, so there is no inbox to check.',
    };
  }
  return {
    label: 'Not connected',
    tone: 'warning',
    detail:
      'Customers’ email doesn’t reach Kelpie yet. Ask whoever runs your server to connect this mailbox.',
  };
}

const MailboxStatus = ({ mailbox }) => {
  const timeZone = useSelector(selectTimeZone);
  const { label, tone, detail } = describeMailbox(mailbox);
  const { address, readsImap, lastReadAt } = mailbox;

  return (
    <Card>
      <AppText variant="heading">{address}</AppText>
      <Chip label={label} tone={tone} />
      <AppText>{detail}</AppText>
      {readsImap && (
        <AppText variant="caption" color="muted">
          Last read:{' '}
          {lastReadAt ? formatDayAndTime(lastReadAt, timeZone) : 'Never'}
        </AppText>
      )}
    </Card>
  );
};

export default MailboxStatus;
