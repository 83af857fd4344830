import { getWeekStart } from '@kelpie/rules/dates/businessTime';
import { canManageTime } from '@kelpie/rules/time/timeEntry';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getTimesheet } from '../API/TimesheetAPI';
import { buildTimesheetEntries } from '../Controller/Time/buildTimesheetEntries';
import { selectWaitingItems } from '../Redux/outboxSelectors';
import { selectCurrentUser } from '../Redux/selectors';
import { selectTickets } from '../Redux/ticketSelectors';
import { selectSentEntries } from '../Redux/timeSelectors';
import { useServerData } from './useServerData';

/**
 * The useServerData result for a user's week that holds `date`, with `entries`
 * that include this phone's changes and are there even when `data` is not.
 */
export const useTimesheet = (userId, date) => {
  const currentUser = useSelector(selectCurrentUser);
  const query = useServerData(
    getTimesheet,
    { userId, weekOf: getWeekStart(date) },
    { skip: !canManageTime(currentUser, userId) },
  );
  const sentEntries = useSelector(selectSentEntries);
  const items = useSelector(selectWaitingItems);
  const tickets = useSelector(selectTickets);

  const entries = useMemo(
    () =>
      buildTimesheetEntries({
        timesheet: query.data,
        sentEntries,
        items,
        tickets,
        currentUserId: currentUser.id,
        userId,
      }),
    [query.data, sentEntries, items, tickets, currentUser.id, userId],
  );

  return { ...query, entries };
};
