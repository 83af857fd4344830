import { toInstant } from '../dates/businessTime.js';
import { HOUR_MS, MINUTE_MS, addDuration } from '../dates/duration.js';
import { hasOverlap, toLocalPeriod } from '../dates/period.js';
import { isActiveStatus } from './ticketStatus.js';

export const VISIT_ORDER_MESSAGE = 'The visit must end after it starts';

const DEFAULT_VISIT_MS = HOUR_MS;
const SLOT_MS = 30 * MINUTE_MS;

function getVisitPeriod({ scheduledStart, scheduledEnd }) {
  return {
    start: scheduledStart,
    end: scheduledEnd ?? addDuration(scheduledStart, DEFAULT_VISIT_MS),
  };
}

/** The other active tickets of `ticket`'s assignee whose visits overlap its own. */
export function findClashes(ticket, otherTickets) {
  const period = getVisitPeriod(ticket);
  return otherTickets.filter(
    other =>
      ticket.assigneeId !== null &&
      other.assigneeId === ticket.assigneeId &&
      other.id !== ticket.id &&
      other.scheduledStart !== null &&
      isActiveStatus(other.status) &&
      hasOverlap(period, getVisitPeriod(other)),
  );
}

// The booking form holds a visit as `{ date, startTime, endTime }` in the business's time zone.

function toBookingForm(period, timeZone) {
  const { endsNextDay, ...booking } = toLocalPeriod(period, timeZone);
  return endsNextDay ? { ...booking, endTime: '23:59' } : booking;
}

/** The ticket's visit, or else an hour from the next half hour. */
export function getInitialBooking(ticket, nowMs, timeZone) {
  const nextSlot = new Date(Math.ceil(nowMs / SLOT_MS) * SLOT_MS).toISOString();
  const visit = ticket.scheduledStart ? ticket : { scheduledStart: nextSlot };
  return toBookingForm(getVisitPeriod(visit), timeZone);
}

export function toVisit({ date, startTime, endTime }, timeZone) {
  return {
    scheduledStart: toInstant(date, startTime, timeZone),
    scheduledEnd: toInstant(date, endTime, timeZone),
  };
}

/** Moves the start to `startTime`, and the end by as much. */
export function moveBookingStart(booking, startTime, timeZone) {
  const { scheduledStart, scheduledEnd } = toVisit(booking, timeZone);
  const durationMs = Date.parse(scheduledEnd) - Date.parse(scheduledStart);
  if (durationMs <= 0) {
    return { ...booking, startTime };
  }
  const start = toInstant(booking.date, startTime, timeZone);
  return toBookingForm(
    { start, end: addDuration(start, durationMs) },
    timeZone,
  );
}
