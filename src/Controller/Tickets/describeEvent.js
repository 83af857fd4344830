import { PRIORITY_LABELS } from '@kelpie/rules/tickets/ticketPriority';
import { STATUS_LABELS } from '@kelpie/rules/tickets/ticketStatus';
import {
  selectCurrentUser,
  selectTimeZone,
  selectUserName,
} from '../../Redux/selectors';
import { formatVisit } from '../../Utils/formatVisit';

function describeAssignment({ actorId, toValue }, state) {
  if (!toValue) {
    return 'left this ticket unassigned';
  }
  if (toValue === actorId) {
    return 'took this ticket';
  }
  return toValue === selectCurrentUser(state)?.id
    ? 'assigned this to you'
    : `assigned this to ${selectUserName(state, toValue)}`;
}

function describeBooking({ fromValue, toValue }, state) {
  if (!toValue) {
    return 'cancelled the visit';
  }
  const [scheduledStart, scheduledEnd] = toValue.split('/');
  const visit = formatVisit(
    { scheduledStart, scheduledEnd },
    selectTimeZone(state),
  );
  return `${fromValue ? 'moved the visit' : 'booked a visit'} (${visit})`;
}

const ACTION_DESCRIPTIONS = {
  status: ({ toValue }) => `set the status to ${STATUS_LABELS[toValue]}`,
  priority: ({ toValue }) => `set the priority to ${PRIORITY_LABELS[toValue]}`,
  assigneeId: describeAssignment,
  booking: describeBooking,
  contact: ({ toValue }) => `noted a contact for this job: ${toValue}`,
  deleted: ({ toValue }) =>
    toValue === 'true' ? 'deleted this ticket' : 'restored this ticket',
};

/** A change event as a sentence. An automatic change has no `actorId`. */
export function describeEvent(state, event) {
  if (!event.actorId && event.field === 'status') {
    return `Status changed to ${STATUS_LABELS[event.toValue]}`;
  }
  const actor = event.actorId ? selectUserName(state, event.actorId) : 'Kelpie';
  const action =
    ACTION_DESCRIPTIONS[event.field]?.(event, state) ?? 'changed this ticket';
  return `${actor} ${action}`;
}
