import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatDayAndTime } from '../../../Utils/formatDate';

const STATE_LABELS = {
  queued: 'Reminder queued',
  sent: 'Reminded',
  failed: 'Reminder failed',
};

const ReminderStatus = ({ invoice: { remindedAt, reminderState } }) => {
  const timeZone = useSelector(selectTimeZone);

  return (
    <AppText
      variant="caption"
      color={reminderState === 'failed' ? 'danger' : 'muted'}
    >
      {STATE_LABELS[reminderState]} · {formatDayAndTime(remindedAt, timeZone)}
    </AppText>
  );
};

export default ReminderStatus;
