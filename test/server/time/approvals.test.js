import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';
import {
  WEEK_START,
  approveWeek,
  buildTimeEntry,
  getTimesheet,
  logTime,
} from '../../support/timeFixtures.js';

let server, admin, technician, entry;

before(async () => {
  server = await startTestServer();
  admin = await server.createUser({ role: 'admin' });
});

after(() => server.close());

beforeEach(async () => {
  technician = await server.createUser();
  entry = await logTime(technician, null, { minutes: 120 });
});

function requestApproval(...timesheets) {
  return admin.request('POST', '/timesheets/approve', {
    weekOf: WEEK_START,
    timesheets,
  });
}

function requestCorrection({ id }) {
  return technician.request(
    'PATCH',
    `/time-entries/${id}`,
    buildTimeEntry({ minutes: 45 }),
  );
}

describe('approving a week', () => {
  for (const method of ['PATCH', 'DELETE']) {
    test(`locks its entries against ${method}, for an admin too`, async () => {
      await approveWeek(admin, technician);
      const { status, body } = await admin.request(
        method,
        `/time-entries/${entry.id}`,
        { description: 'Travel' },
      );
      assert.deepEqual([status, body.code], [409, 'time_entry_approved']);
    });
  }

  test('leaves another week unlocked', async () => {
    await approveWeek(admin, technician, '2027-01-11');
    assert.equal((await requestCorrection(entry)).status, 200);
  });

  test('leaves another user’s week unlocked', async () => {
    await approveWeek(admin, admin);
    assert.equal((await requestCorrection(entry)).status, 200);
  });

  test('locks an entry that runs into it from the week before', async () => {
    const overnightEntry = await logTime(technician, null, {
      start: '2027-01-03T23:00:00+11:00',
    });
    await approveWeek(admin, technician);
    assert.equal((await requestCorrection(overnightEntry)).status, 409);
  });

  test('is refused when the hours differ from those that the admin saw', async () => {
    await logTime(technician, null, { minutes: 30 });
    const { body } = await requestApproval({
      userId: technician.id,
      totalMinutes: 120,
    });
    assert.equal(body.code, 'timesheet_changed');
  });

  test('never succeeds together with a concurrent correction', async () => {
    const responses = await Promise.all([
      requestApproval({ userId: technician.id, totalMinutes: 120 }),
      requestCorrection(entry),
    ]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  test('refuses an unknown user', async () => {
    const { status } = await requestApproval({
      userId: randomUUID(),
      totalMinutes: 0,
    });
    assert.equal(status, 404);
  });

  test('refuses a user who is listed twice', async () => {
    const timesheet = { userId: technician.id, totalMinutes: 120 };
    assert.equal((await requestApproval(timesheet, timesheet)).status, 400);
  });

  test('is undone by reopening', async () => {
    await approveWeek(admin, technician);
    await admin.post('/timesheets/reopen', {
      weekOf: '2027-01-07',
      userId: technician.id,
    });
    assert.equal((await requestCorrection(entry)).status, 200);
  });
});

describe('time that arrives after approval', () => {
  beforeEach(() => approveWeek(admin, technician));

  test('is counted and flagged', async () => {
    await logTime(technician, null, { minutes: 30 });
    const { totalMinutes, lateMinutes } = await getTimesheet(technician);
    assert.deepEqual([totalMinutes, lateMinutes], [150, 30]);
  });

  test('is flagged when it is moved in from another week', async () => {
    const movedEntry = await logTime(technician, null, {
      start: '2027-01-12T09:00:00+11:00',
    });
    await requestCorrection(movedEntry);
    assert.equal((await getTimesheet(technician)).lateMinutes, 45);
  });

  test('can still be corrected', async () => {
    const lateEntry = await logTime(technician, null);
    assert.equal((await requestCorrection(lateEntry)).status, 200);
  });

  test('loses its flag when the week is approved again', async () => {
    await logTime(technician, null);
    await approveWeek(admin, technician);
    const { entries } = await getTimesheet(technician);
    assert.deepEqual(
      entries.map(({ isLate, isApproved }) => [isLate, isApproved]),
      [
        [false, true],
        [false, true],
      ],
    );
  });
});
