import { SECOND_MS } from '@kelpie/rules/duration';
import { formatTicketNumber } from './formatTicketNumber';
import { formatVisit } from './formatVisit';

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

/** "Today, 8:30 am – 10:30 am" */
export function formatPeriod({ start, end }, timeZone) {
  return formatVisit({ scheduledStart: start, scheduledEnd: end }, timeZone);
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
