import { useSelector } from 'react-redux';
import { getSchedule } from '../../API/ScheduleAPI';
import {
  buildAppointments,
  groupByDate,
} from '../../Controller/Time/buildSchedule';
import { useServerData } from '../../Hooks/useServerData';
import { selectWaitingItems } from '../../Redux/outboxSelectors';
import { selectCurrentUser, selectTimeZone } from '../../Redux/selectors';
import { selectTickets } from '../../Redux/ticketSelectors';

/** The useServerData result for a user's visits on consecutive `dates`, with `days` that are there offline too. */
export const useSchedule = (assigneeId, dates) => {
  const query = useServerData(getSchedule, {
    userId: assigneeId,
    from: dates[0],
    to: dates[dates.length - 1],
  });
  const tickets = useSelector(selectTickets);
  const items = useSelector(selectWaitingItems);
  const user = useSelector(selectCurrentUser);
  const timeZone = useSelector(selectTimeZone);

  const appointments = buildAppointments({
    serverAppointments: query.data?.items,
    tickets,
    items,
    user,
    assigneeId,
  });
  return { ...query, days: groupByDate(appointments, dates, timeZone) };
};
