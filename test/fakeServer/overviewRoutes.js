import { getWeekStart } from '@kelpie/rules/dates/businessTime';
import { getDayPeriod, getWeekPeriod } from '@kelpie/rules/dates/period';
import {
  isVisitInPeriod,
  scheduleQuerySchema,
} from '@kelpie/rules/tickets/schedule';
import { timesheetQuerySchema } from '@kelpie/rules/time/timeSchemas';
import { getTotals, listDayTotals } from '@kelpie/rules/time/timesheet';
import pick from 'lodash/pick.js';
import { getNow } from './FakeDatabase.js';
import { buildCard } from './ticketRoutes.js';

export const overviewRoutes = {
  'GET /customers/:customerId': {
    handler({ db, user, customerId }) {
      const tickets = db
        .listVisibleTickets(user)
        .filter(ticket => ticket.customerId === customerId);
      return {
        ...tickets[0].customer,
        tickets: tickets.map(ticket =>
          pick(ticket, ['id', 'subject', 'number', 'status', 'createdAt']),
        ),
      };
    },
  },

  'GET /schedule': {
    schema: scheduleQuerySchema,
    handler({ db, user, input: { from, to, userId = user.id } }) {
      const { start } = getDayPeriod(from, db.business.timeZone);
      const { end } = getDayPeriod(to, db.business.timeZone);
      const items = db
        .listVisibleTickets(user)
        .filter(ticket => ticket.assigneeId === userId && ticket.scheduledStart)
        .filter(ticket => isVisitInPeriod(ticket, { start, end }))
        .map(ticket => ({
          ...buildCard(ticket, ['scheduledEnd', 'siteAddress']),
          ticketId: ticket.id,
          customerPhone: ticket.customer.phone,
        }));
      return { items, nextCursor: null };
    },
  },

  'GET /timesheets': {
    schema: timesheetQuerySchema,
    handler({ db, user, input: { weekOf, userId = user.id } }) {
      const { timeZone } = db.business;
      const weekStart = getWeekStart(weekOf);
      const week = getWeekPeriod(weekStart, timeZone);
      const entries = db.tickets
        .flatMap(({ timeEntries, number, subject }) =>
          timeEntries.map(entry => ({
            ...entry,
            ticketNumber: number,
            ticketSubject: subject,
          })),
        )
        .filter(entry => entry.userId === userId)
        .filter(entry => entry.start < week.end && entry.end > week.start);

      return {
        userId,
        weekStart,
        generatedAt: getNow(),
        ...getTotals(entries, week),
        days: listDayTotals(entries, weekStart, timeZone),
        approval: null,
        entries,
        corrections: [],
      };
    },
  },
};
