import { findClashes } from '@kelpie/rules/tickets/booking';
import { useSelector } from 'react-redux';
import { getSchedule } from '../../../API/ScheduleAPI';
import Banner from '../../../Control/Banner';
import { useServerData } from '../../../Hooks/useServerData';
import {
  selectCurrentUser,
  selectTimeZone,
  selectUserName,
} from '../../../Redux/selectors';
import { selectTickets } from '../../../Redux/ticketSelectors';
import { formatTicketNumber } from '../../../Utils/formatTicketNumber';
import { formatVisit } from '../../../Utils/formatVisit';

/** Lists the assignee's other visits on `date` that overlap the visit of `ticket`. */
const ClashWarning = ({ ticket, date }) => {
  const { assigneeId } = ticket;
  const timeZone = useSelector(selectTimeZone);
  const heldTickets = useSelector(selectTickets);
  const assigneeName = useSelector(state => selectUserName(state, assigneeId));
  const isOwn = useSelector(
    state => selectCurrentUser(state)?.id === assigneeId,
  );
  // The phone holds all of the user's own active tickets.
  const { data, error } = useServerData(
    getSchedule,
    { from: date, to: date, userId: assigneeId },
    { skip: isOwn },
  );
  const clashes = findClashes(ticket, (!isOwn && data?.items) || heldTickets);

  const describeClash = clash =>
    `${formatTicketNumber(clash.number)} ${clash.subject}\n${formatVisit(clash, timeZone)}`;

  if (clashes.length > 0) {
    return (
      <Banner
        isInline
        tone="warning"
        icon="calendar-alert"
        title={`${assigneeName} already ${isOwn ? 'have' : 'has'} a visit at this time`}
        message={clashes.map(describeClash).join('\n')}
      />
    );
  }
  return error ? (
    <Banner
      isInline
      tone="neutral"
      icon="cloud-off-outline"
      message={`${assigneeName}’s schedule couldn’t be checked for a clash.`}
    />
  ) : null;
};

export default ClashWarning;
