import { addDuration } from '@kelpie/rules/dates/duration';
import { MAX_ENTRY_MS } from '@kelpie/rules/time/timeEntry';
import { sql } from 'kysely';
import { isAnyOf } from '../database/expressions.js';
import { buildVisibilityFilter } from '../tickets/ticketAccess.js';
import { IS_APPROVED } from './approvalQueries.js';
import { TIME_ENTRY_FIELDS } from './timeEntryQueries.js';

const ENTRY_COLUMNS = TIME_ENTRY_FIELDS.filter(
  field => field !== 'ticketId',
).map(field => `timeEntries.${field}`);

// These are null for a ticket that the caller may not see.
const TICKET_COLUMNS = [
  'tickets.id as ticketId',
  'tickets.number as ticketNumber',
  'tickets.subject as ticketSubject',
];

const IS_TICKET_HIDDEN = sql`time_entries.ticket_id is not null and tickets.id is null`;
const IS_LATE = sql`coalesce(time_entries.id <> all(approval.entry_ids), false)`;

/**
 * The entries that overlap `week`, of `userIds` or else of everyone. In a
 * transaction they are also locked against corrections.
 */
export function listWeekEntries({ db, user }, week, userIds) {
  // The lower bound on `start` lets its index narrow the scan.
  const earliestStart = addDuration(week.start, -MAX_ENTRY_MS);

  return db
    .selectFrom('timeEntries')
    .leftJoin('tickets', join =>
      join
        .onRef('tickets.id', '=', 'timeEntries.ticketId')
        .on(buildVisibilityFilter(user)),
    )
    .leftJoin('timesheetApprovals as approval', join =>
      join
        .onRef('approval.userId', '=', 'timeEntries.userId')
        .on('approval.weekStart', '=', week.weekStart),
    )
    .select([
      ...ENTRY_COLUMNS,
      ...TICKET_COLUMNS,
      IS_TICKET_HIDDEN.as('isTicketHidden'),
      IS_APPROVED.as('isApproved'),
      IS_LATE.as('isLate'),
    ])
    .where('timeEntries.start', '>', earliestStart)
    .where('timeEntries.start', '<', week.end)
    .where('timeEntries.end', '>', week.start)
    .$if(userIds !== undefined, query =>
      query.where(isAnyOf('timeEntries.userId', userIds)),
    )
    .orderBy('timeEntries.start')
    .orderBy('timeEntries.id')
    .$if(db.isTransaction, query => query.forShare('timeEntries'))
    .execute();
}
