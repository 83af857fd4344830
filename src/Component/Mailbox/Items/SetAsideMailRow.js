import { formatFileSize } from '@kelpie/rules/tickets/attachments';
import { useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import Card from '../../../Control/Card';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatDayAndTime } from '../../../Utils/formatDate';

const SetAsideMailRow = ({ mail, onPress }) => {
  const timeZone = useSelector(selectTimeZone);

  return (
    <Card onPress={onPress}>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {mail.senderEmail || 'Unknown sender'}
      </AppText>
      {Boolean(mail.subject) && (
        <AppText numberOfLines={2}>{mail.subject}</AppText>
      )}
      <AppText variant="captionStrong" color="warning">
        {mail.reason}
      </AppText>
      <AppText variant="caption" color="muted">
        {formatDayAndTime(mail.createdAt, timeZone)} ·{' '}
        {formatFileSize(mail.sizeBytes)}
      </AppText>
    </Card>
  );
};

export default SetAsideMailRow;
