import { getWeekStart, toLocalDate } from '@kelpie/rules/dates/businessTime';
import { getWeekPeriod } from '@kelpie/rules/dates/period';
import { getTotals, listDayTotals } from '@kelpie/rules/time/timesheet';
import { getBusiness } from '../business/businessQueries.js';
import { listColleagues } from '../users/userQueries.js';
import { listApprovals } from './approvalQueries.js';
import { listCorrections } from './correctionQueries.js';
import { listWeekEntries } from './timesheetQueries.js';

/** The business's week that holds `weekOf`, or else today: `{ weekStart, timeZone, start, end }`. */
export async function getWeek({ db, now }, weekOf) {
  const { timeZone } = await getBusiness(db);
  const weekStart = getWeekStart(weekOf ?? toLocalDate(now, timeZone));
  return { weekStart, timeZone, ...getWeekPeriod(weekStart, timeZone) };
}

function findApproval(approvals, userId) {
  return approvals.find(approval => approval.userId === userId) ?? null;
}

export async function getTimesheet(context, week, userId) {
  const { db, now } = context;
  const [entries, approvals, corrections] = await Promise.all([
    listWeekEntries(context, week, [userId]),
    listApprovals(db, week.weekStart),
    listCorrections(db, userId, week),
  ]);

  return {
    userId,
    weekStart: week.weekStart,
    generatedAt: now,
    ...getTotals(entries, week),
    days: listDayTotals(entries, week.weekStart, week.timeZone),
    approval: findApproval(approvals, userId),
    entries,
    corrections,
  };
}

/** Every active user, and any disabled one with time in `week`, with their `entries` and `approval`. */
export async function listTeamMembers(context, week) {
  const [colleagues, entries, approvals] = await Promise.all([
    listColleagues(context.db),
    listWeekEntries(context, week),
    listApprovals(context.db, week.weekStart),
  ]);

  return colleagues
    .map(colleague => ({
      ...colleague,
      entries: entries.filter(entry => entry.userId === colleague.id),
      approval: findApproval(approvals, colleague.id),
    }))
    .filter(member => member.active || member.entries.length > 0);
}

export async function listTeamTotals(context, week) {
  const members = await listTeamMembers(context, week);

  return members.map(member => ({
    userId: member.id,
    name: member.name,
    isContractor: member.isContractor,
    ...getTotals(member.entries, week),
    approval: member.approval,
  }));
}
