import { describe, expect, test } from '@jest/globals';
import { buildAppointments } from '../../../src/Controller/Time/buildSchedule';

const USER = { id: 'admin', role: 'admin' };
const VISIT = {
  id: 'ticket',
  status: 'scheduled',
  assigneeId: USER.id,
  scheduledStart: '2027-01-05T00:00:00.000Z',
};
const MOVED_START = '2027-01-06T00:00:00.000Z';
const MOVED_TICKET = { ...VISIT, scheduledStart: MOVED_START, customer: {} };

function listStarts(sources) {
  return buildAppointments({
    tickets: [],
    items: [],
    user: USER,
    assigneeId: USER.id,
    ...sources,
  }).map(appointment => appointment.scheduledStart);
}

describe('buildAppointments', () => {
  test('prefers a held ticket to the visit as last seen', () => {
    expect(
      listStarts({ serverAppointments: [VISIT], tickets: [MOVED_TICKET] }),
    ).toEqual([MOVED_START]);
  });

  test('drops a visit whose ticket has left the working set', () => {
    expect(listStarts({ serverAppointments: [VISIT] })).toEqual([]);
  });

  test('keeps a closed ticket’s visit that the phone does not hold', () => {
    const serverAppointments = [{ ...VISIT, status: 'closed' }];
    expect(listStarts({ serverAppointments })).toEqual([VISIT.scheduledStart]);
  });

  test('shows an unsent booking on a colleague’s schedule', () => {
    const starts = listStarts({
      assigneeId: 'colleague',
      serverAppointments: [],
      tickets: [{ ...MOVED_TICKET, assigneeId: 'colleague' }],
      items: [{ ticketId: VISIT.id }],
    });
    expect(starts).toEqual([MOVED_START]);
  });
});
