import {
  approvalSchema,
  reopeningSchema,
  timesheetQuerySchema,
  weekQuerySchema,
} from '@kelpie/rules/time/timeSchemas';
import { buildList } from '../database/pagination.js';
import { createCsvDownload } from '../exports/csv.js';
import { getManagedUser } from '../users/userAccess.js';
import { approveTimesheets, reopenTimesheet } from './approvals.js';
import { buildPayrollExport } from './payrollExport.js';
import { getTimesheet, getWeek, listTeamTotals } from './timesheets.js';

export const timesheetRoutes = [
  {
    method: 'GET',
    url: '/timesheets',
    summary: 'Get a user’s week, with daily totals and entries',
    access: 'user',
    schema: { querystring: timesheetQuerySchema },
    async handler(context) {
      const owner = await getManagedUser(context, context.query.userId);
      const week = await getWeek(context, context.query.weekOf);
      return getTimesheet(context, week, owner.id);
    },
  },
  {
    method: 'GET',
    url: '/timesheets/team',
    summary: 'List everyone’s totals for a week',
    access: 'admin',
    schema: { querystring: weekQuerySchema },
    async handler(context) {
      const week = await getWeek(context, context.query.weekOf);
      return buildList(await listTeamTotals(context, week));
    },
  },
  {
    method: 'GET',
    url: '/timesheets/export',
    summary: 'Download a week’s time as CSV for payroll',
    access: 'admin',
    requestsPerMinute: 60,
    schema: { querystring: weekQuerySchema },
    async handler(context) {
      const week = await getWeek(context, context.query.weekOf);
      const payrollExport = await buildPayrollExport(context, week);
      return createCsvDownload(context.reply, payrollExport);
    },
  },
  {
    method: 'POST',
    url: '/timesheets/approve',
    summary: 'Approve and lock users’ time for a week',
    access: 'admin',
    schema: { body: approvalSchema },
    async handler(context) {
      const { weekOf, timesheets } = context.body;
      const week = await getWeek(context, weekOf);
      return buildList(await approveTimesheets(context, week, timesheets));
    },
  },
  {
    method: 'POST',
    url: '/timesheets/reopen',
    summary: 'Unlock a user’s approved week',
    access: 'admin',
    schema: { body: reopeningSchema },
    async handler(context) {
      const owner = await getManagedUser(context, context.body.userId);
      const week = await getWeek(context, context.body.weekOf);
      await reopenTimesheet(context, week, owner);
    },
  },
];
