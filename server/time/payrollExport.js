import { listWeekDates, toLocalTime } from '@kelpie/rules/dates/businessTime';
import { getDayPeriod } from '@kelpie/rules/dates/period';
import { clipEntries } from '@kelpie/rules/time/timesheet';
import { listTeamMembers } from './timesheets.js';

function describeApproval({ isLate, member }) {
  if (isLate) {
    return 'Late entry';
  }
  return member.approval ? 'Approved' : 'Not approved';
}

const COLUMNS = {
  Name: row => row.member.name,
  Type: row => (row.member.isContractor ? 'Contractor' : 'Employee'),
  Date: row => row.date,
  Start: row => row.startTime,
  Finish: row => row.finishTime,
  Minutes: row => row.minutes,
  // Two decimals would drift by minutes over a week of short entries.
  Hours: row => (row.minutes / 60).toFixed(4),
  Billable: row => (row.billable ? 'Yes' : 'No'),
  Ticket: row => row.ticketNumber,
  Description: row => row.description,
  Approval: describeApproval,
};

// Pay rates differ by day, so an entry across midnight has a row for each date.
function listMemberRows(member, { weekStart, timeZone }) {
  return listWeekDates(weekStart).flatMap(date => {
    const day = getDayPeriod(date, timeZone);
    return clipEntries(member.entries, day).map(part => ({
      ...part,
      member,
      date,
      startTime: toLocalTime(part.start, timeZone),
      finishTime:
        part.end === day.end ? '24:00' : toLocalTime(part.end, timeZone),
    }));
  });
}

/** The week's time as a CSV download: employees by name, then contractors. */
export async function buildPayrollExport(context, week) {
  const members = await listTeamMembers(context, week);

  return {
    fileName: `payroll-${week.weekStart}.csv`,
    columns: COLUMNS,
    records: members
      .toSorted((left, right) => left.isContractor - right.isContractor)
      .flatMap(member => listMemberRows(member, week)),
  };
}
