import { getDayPeriod } from '@kelpie/rules/dates/period';
import { isInWorkingSet } from '@kelpie/rules/permissions';
import { isVisitInPeriod } from '@kelpie/rules/tickets/schedule';

function toAppointment(ticket) {
  return {
    ...ticket,
    customerName: ticket.customer.name,
    customerPhone: ticket.customer.phone,
  };
}

/**
 * The visits of `assigneeId`, by start. The phone's `tickets` decide for the
 * user's own and for those with unsent `items`; `serverAppointments` add the rest.
 */
export function buildAppointments(sources) {
  const { serverAppointments, tickets, items, user, assigneeId } = sources;
  const queuedIds = new Set(items.map(item => item.ticketId));

  const localTickets = tickets.filter(
    ticket =>
      !serverAppointments ||
      ticket.assigneeId === user.id ||
      queuedIds.has(ticket.id),
  );
  const localIds = new Set(localTickets.map(ticket => ticket.id));
  // The phone holds its whole working set, so one that it lacks has left it.
  const otherAppointments = (serverAppointments ?? []).filter(
    appointment =>
      !localIds.has(appointment.id) && !isInWorkingSet(user, appointment),
  );

  const isListed = visit =>
    visit.scheduledStart && visit.assigneeId === assigneeId;

  return [
    ...localTickets.filter(isListed).map(toAppointment),
    ...otherAppointments.filter(isListed),
  ]
    .map(visit => ({ ...visit, hasUnsentChanges: queuedIds.has(visit.id) }))
    .sort(
      (left, right) =>
        Date.parse(left.scheduledStart) - Date.parse(right.scheduledStart),
    );
}

/** `{ date, appointments }` for each of `dates`. A visit is on every day that it touches. */
export function groupByDate(appointments, dates, timeZone) {
  return dates.map(date => {
    const period = getDayPeriod(date, timeZone);
    return {
      date,
      appointments: appointments.filter(visit =>
        isVisitInPeriod(visit, period),
      ),
    };
  });
}
