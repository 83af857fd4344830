import { defineRead, defineWrite } from './serverApi';

export const getTimesheet = defineRead('/timesheets');
export const getTeamWeek = defineRead('/timesheets/team');
export const approveTimesheets = defineWrite('POST', '/timesheets/approve');
export const reopenTimesheet = defineWrite('POST', '/timesheets/reopen');

export function getPayrollFile(weekStart) {
  return {
    path: `/timesheets/export?weekOf=${weekStart}`,
    fileName: `payroll-${weekStart}.csv`,
    mimeType: 'text/csv',
  };
}
