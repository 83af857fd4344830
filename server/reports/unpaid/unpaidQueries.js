import { sql } from 'kysely';
import { PAGE_SIZE } from '../../database/pagination.js';
import { isInDateRange, onUndeletedTicket } from '../reportExpressions.js';

// A literal, so that a prepared statement can use the partial index.
function selectUnpaidInvoices(db) {
  return db
    .selectFrom('invoices')
    .where('invoices.status', '=', sql.lit('sent'));
}

export function getUnpaidTotal(db, dueDateRange) {
  return selectUnpaidInvoices(db)
    .select([
      sql`count(*)`.as('invoiceCount'),
      sql`coalesce(sum(balance_cents), 0)`.as('balanceCents'),
    ])
    .where(isInDateRange('dueDate', dueDateRange))
    .executeTakeFirstOrThrow();
}

function selectLastReminder({ selectFrom }) {
  return selectFrom('messages')
    .select(['createdAt', 'sendState'])
    .whereRef('messages.ticketId', '=', 'invoices.ticketId')
    .whereRef('messages.documentId', '=', 'invoices.id')
    .where('kind', '=', 'reminder')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .as('reminder');
}

/** Longest overdue first, with one row more than a page holds. `after` is `[dueDate, number]`. */
export function listUnpaidInvoices(db, { dueDateRange, after }) {
  const page = selectUnpaidInvoices(db)
    .select(['id', 'ticketId', 'number', 'buyer', 'dueDate', 'balanceCents'])
    .where(isInDateRange('dueDate', dueDateRange))
    .$if(Boolean(after), query =>
      query.where(sql`(due_date, number) > (${sql.join(after)})`),
    )
    .orderBy('dueDate')
    .orderBy('number')
    .limit(PAGE_SIZE + 1);

  return db
    .selectFrom(page.as('invoices'))
    .leftJoin('tickets', onUndeletedTicket('invoices.ticketId'))
    .leftJoinLateral(selectLastReminder, join => join.onTrue())
    .select([
      'invoices.id',
      'invoices.number',
      sql`buyer ->> 'name'`.as('buyerName'),
      'dueDate',
      'balanceCents',
      'tickets.id as ticketId',
      'tickets.subject',
      sql`case when tickets.id is null then invoices.ticket_id end`.as(
        'deletedTicketId',
      ),
      'reminder.createdAt as remindedAt',
      'reminder.sendState as reminderState',
    ])
    .orderBy('dueDate')
    .orderBy('invoices.number')
    .execute();
}
