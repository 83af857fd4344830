import { MINUTE_MS, addDuration } from '@kelpie/rules/dates/duration';

/** The Monday of the week that a default entry falls in. */
export const WEEK_START = '2027-01-04';

/** A request body for `minutes` of time, by default from 09:00 in Sydney on Tuesday 5 January 2027. */
export function buildTimeEntry({
  start = '2027-01-05T09:00:00+11:00',
  minutes = 120,
  ...fields
} = {}) {
  return { start, end: addDuration(start, minutes * MINUTE_MS), ...fields };
}

/** Logs time as `user`, on `ticket` or, if that is null, on no ticket. */
export function logTime(user, ticket, fields) {
  const path = ticket ? `/tickets/${ticket.id}/time-entries` : '/time-entries';
  return user.post(path, buildTimeEntry(fields));
}

export function getTimesheet(user, query) {
  const search = new URLSearchParams({ weekOf: WEEK_START, ...query });
  return user.get(`/timesheets?${search}`);
}

export async function approveWeek(admin, { id: userId }, weekOf = WEEK_START) {
  const { totalMinutes } = await getTimesheet(admin, { userId, weekOf });
  await admin.post('/timesheets/approve', {
    weekOf,
    timesheets: [{ userId, totalMinutes }],
  });
}
