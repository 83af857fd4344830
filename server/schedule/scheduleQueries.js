import { sql } from 'kysely';

const APPOINTMENT_COLUMNS = [
  'tickets.id',
  'tickets.id as ticketId',
  'tickets.number',
  'tickets.subject',
  'tickets.status',
  'tickets.priority',
  'tickets.assigneeId',
  'tickets.siteAddress',
  'tickets.suburb',
  'tickets.scheduledStart',
  'tickets.scheduledEnd',
  'tickets.customerName',
  // As a join, the prepared statement's generic plan reads every customer.
  sql`(select phone from customers where id = tickets.customer_id)`.as(
    'customerPhone',
  ),
];

/** `isVisitInPeriod` as a condition, in the form that the index tickets_visit_end serves. */
function buildPeriodFilter({ start, end }) {
  return sql`scheduled_start < ${end}
    and coalesce(scheduled_end, scheduled_start) >= ${start}
    and scheduled_end is distinct from ${start}`;
}

export function listAppointments(db, { assigneeId, period, limit }) {
  return db
    .selectFrom('tickets')
    .select(APPOINTMENT_COLUMNS)
    .where('tickets.assigneeId', '=', assigneeId)
    .where('tickets.deleted', '=', false)
    .where(buildPeriodFilter(period))
    .orderBy('tickets.scheduledStart')
    .orderBy('tickets.number')
    .limit(limit)
    .execute();
}
