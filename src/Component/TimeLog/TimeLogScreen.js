import { toInstant } from '@kelpie/rules/dates/businessTime';
import { addDuration, HOUR_MS, MINUTE_MS } from '@kelpie/rules/dates/duration';
import { roundDownInstant } from '@kelpie/rules/time/timeEntryForm';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../Control/Button';
import Screen from '../../Control/Screen';
import {
  getTicketFields,
  queueTimeEntry,
} from '../../Controller/Time/timeEntries';
import { useTicket } from '../../Hooks/useTicket';
import { selectCurrentUser, selectTimeZone } from '../../Redux/selectors';
import { getToday } from '../../Utils/formatDate';
import { formatEntryTicket } from '../../Utils/formatTimeEntry';
import TimerBar from './Control/TimerBar';
import TimeEntryFields from './Page/TimeEntryFields';
import { useTimeEntryForm } from './useTimeEntryForm';

// The hour that has just passed or, on another `date`, the start of a working day.
function getDefaultPeriod(date, timeZone) {
  const end =
    date && date !== getToday(timeZone)
      ? toInstant(date, '08:00', timeZone)
      : roundDownInstant(new Date().toISOString(), 5 * MINUTE_MS);
  return { start: addDuration(end, -HOUR_MS), end };
}

/** Logs time on the ticket `ticketId` or, without that param, on no ticket. */
const TimeLogScreen = ({ route }) => {
  const { ticketId = null, date } = route.params;
  const dispatch = useDispatch();
  const user = useSelector(selectCurrentUser);
  const timeZone = useSelector(selectTimeZone);
  const heldTicket = useTicket(ticketId);
  // Time is still accepted for a ticket that leaves the phone while this is open.
  const [initialTicket] = useState(heldTicket);
  const ticket = heldTicket ?? initialTicket;
  const [entry] = useState(() => ({
    ...getDefaultPeriod(date, timeZone),
    ticketId,
    userId: user.id,
    billable: ticketId !== null,
    description: '',
  }));
  const form = useTimeEntryForm(entry, { countsBackFromEnd: true });

  const handleSave = form.createSubmitHandler(values =>
    dispatch(queueTimeEntry(ticketId, values)),
  );

  return (
    <Screen
      title="Log time"
      subtitle={formatEntryTicket(getTicketFields(ticket))}
      leading="close"
      banner={
        <TimerBar
          ticket={ticket}
          details={form.changedDetails}
          onDone={form.closeScreen}
        />
      }
      footer={<Button title="Save time" onPress={handleSave} />}
    >
      <TimeEntryFields form={form} entry={entry} />
    </Screen>
  );
};

export default TimeLogScreen;
