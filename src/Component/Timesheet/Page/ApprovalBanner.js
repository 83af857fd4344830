import { formatDuration } from '@kelpie/rules/dates/duration';
import { useSelector } from 'react-redux';
import Banner from '../../../Control/Banner';
import { selectTimeZone, selectUserName } from '../../../Redux/selectors';
import { formatDayAndTime } from '../../../Utils/formatDate';

const ApprovalBanner = ({ approval, lateMinutes }) => {
  const timeZone = useSelector(selectTimeZone);
  const approverName = useSelector(state =>
    selectUserName(state, approval.approvedBy),
  );

  return lateMinutes > 0 ? (
    <Banner
      isInline
      tone="warning"
      icon="clock-alert-outline"
      title={`${formatDuration(lateMinutes)} arrived after this week was approved`}
      message="It is counted, and waits for an admin’s approval."
    />
  ) : (
    <Banner
      isInline
      tone="success"
      icon="lock-check-outline"
      title="Approved and locked"
      message={`${approverName} · ${formatDayAndTime(approval.approvedAt, timeZone)}`}
    />
  );
};

export default ApprovalBanner;
