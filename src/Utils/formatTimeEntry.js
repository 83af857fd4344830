import { SECOND_MS } from '@kelpie/rules/dates/duration';
import { formatDayAndTime, formatTime } from './formatDate';
import { formatTicketNumber } from './formatTicketNumber';

const padToTwoDigits = value => String(value).padStart(2, '0');

/** "7:05" */
export function formatHours(minutes) {
  return `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}`;
}

/** "0:47:12" */
export function formatElapsed(durationMs) {
  const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  return `${formatHours(Math.floor(seconds / 60))}:${padToTwoDigits(seconds % 60)}`;
}

/** "Today, 8:30 am – 10:30 am". An entry is shorter than a day, so its end needs no date. */
export function formatPeriod({ start, end }, timeZone) {
  return `${formatDayAndTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

export function formatBillable({ billable }) {
  return billable ? 'Billable' : 'Non-billable';
}

/** What a timesheet entry or a timer belongs to, such as "#1042 · No hot water". */
export function formatEntryTicket(entry) {
  if (entry.isTicketHidden) {
    return 'Ticket no longer available';
  }
  return entry.ticketId
    ? `${formatTicketNumber(entry.ticketNumber)} · ${entry.ticketSubject}`
    : 'No ticket';
}
