import { selectColleagues } from '../../Redux/selectors';
import { queueOperation } from '../Outbox/queueOperation';

export function queueTicketEdit(ticket, body, meta) {
  return queueOperation({
    type: 'editTicket',
    ticketId: ticket.id,
    body,
    meta,
  });
}

export function changeStatus(ticket, status) {
  return queueTicketEdit(ticket, { status, fromStatus: ticket.status });
}

export function bookVisit(ticket, visit, { setsStatus }) {
  return queueTicketEdit(ticket, {
    ...visit,
    ...(setsStatus && { status: 'scheduled', fromStatus: ticket.status }),
  });
}

/** Assigning an unassigned ticket is refused if another user took it first. */
export const assignTicket = (ticket, assigneeId) => (dispatch, getState) => {
  const assignee = selectColleagues(getState()).find(
    ({ id }) => id === assigneeId,
  );
  return dispatch(
    queueTicketEdit(
      ticket,
      { assigneeId, ...(!ticket.assigneeId && { fromAssigneeId: null }) },
      { assigneeName: assignee?.name },
    ),
  );
};
