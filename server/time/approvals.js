import { formatWeek } from '@kelpie/rules/dates/businessTime';
import { RuleError } from '@kelpie/rules/RuleError';
import { getTotals } from '@kelpie/rules/time/timesheet';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { errors } from '../errors.js';
import { listColleagues } from '../users/userQueries.js';
import { deleteApproval, saveApprovals } from './approvalQueries.js';
import { listWeekEntries } from './timesheetQueries.js';

async function listUserNames(db, userIds) {
  const colleagues = await listColleagues(db);
  const users = colleagues.filter(({ id }) => userIds.includes(id));
  if (users.length < userIds.length) {
    throw errors.notFound('user');
  }
  return users.map(({ name }) => name);
}

/**
 * Locks the entries of each `{ userId, totalMinutes }`, late ones included.
 * `totalMinutes` is what the admin saw, so unseen hours are never approved.
 */
export async function approveTimesheets(context, week, timesheets) {
  const { db, user, now } = context;
  const userIds = timesheets.map(({ userId }) => userId);
  const names = await listUserNames(db, userIds);
  const teamEntries = await listWeekEntries(context, week, userIds);

  const approvals = timesheets.map(({ userId, totalMinutes }) => {
    const entries = teamEntries.filter(entry => entry.userId === userId);
    if (getTotals(entries, week).totalMinutes !== totalMinutes) {
      throw new RuleError(
        'timesheet_changed',
        'These hours have just changed. Check them, then approve again',
        409,
      );
    }
    return {
      userId,
      weekStart: week.weekStart,
      entryIds: entries.map(entry => entry.id),
      approvedBy: user.id,
      approvedAt: now,
    };
  });

  await saveApprovals(db, approvals);
  await recordAuditEvent(
    context,
    'money',
    `Approved the hours of ${names.join(', ')} for ${formatWeek(week.weekStart)}`,
  );
  return approvals;
}

export async function reopenTimesheet(context, week, owner) {
  if (await deleteApproval(context.db, owner.id, week.weekStart)) {
    await recordAuditEvent(
      context,
      'money',
      `Reopened the hours of ${owner.name} for ${formatWeek(week.weekStart)}`,
    );
  }
}
