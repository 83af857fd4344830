import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';
import {
  WEEK_START,
  approveWeek,
  logTime,
} from '../../support/timeFixtures.js';

const EXPORT_PATH = `/timesheets/export?weekOf=${WEEK_START}`;

let server, admin, ticket;

before(async () => {
  server = await startTestServer();
  admin = await server.createUser({ name: 'Admin', role: 'admin' });
  const employee = await server.createUser({ name: 'Employee' });
  const contractor = await server.createUser({
    name: 'Contractor',
    isContractor: true,
  });
  const leaver = await server.createUser({ name: 'Leaver' });
  await server.createUser({ name: 'Former employee', active: false });
  ticket = await createTicket(admin);

  await logTime(employee, ticket, {
    start: '2027-01-05T22:30:00+11:00',
    minutes: 140,
    description: 'Call-out',
  });
  await approveWeek(admin, employee);
  await logTime(employee, null, {
    start: '2027-01-07T07:00:00+11:00',
    minutes: 30,
    description: '=Travel',
  });
  await logTime(contractor, ticket);
  await logTime(leaver, null, { minutes: 60 });
  await admin.patch(`/users/${leaver.id}`, { active: false });
});

after(() => server.close());

describe('GET /timesheets/team', () => {
  test('totals every active user, and a disabled user who has time', async () => {
    const { items } = await admin.get(`/timesheets/team?weekOf=${WEEK_START}`);
    assert.deepEqual(
      items.map(member => [
        member.name,
        member.isContractor,
        member.totalMinutes,
        member.lateMinutes,
        member.approval !== null,
      ]),
      [
        ['Admin', false, 0, 0, false],
        ['Contractor', true, 120, 0, false],
        ['Employee', false, 170, 30, true],
        ['Leaver', false, 60, 0, false],
      ],
    );
  });
});

describe('GET /timesheets/export', () => {
  test('lists local start and finish times by date, with contractors last', async () => {
    const csv = await admin.get(EXPORT_PATH);
    assert.deepEqual(csv.toString().trim().split('\r\n'), [
      'Name,Type,Date,Start,Finish,Minutes,Hours,Billable,Ticket,Description,Approval',
      `Employee,Employee,2027-01-05,22:30,24:00,90,1.5000,Yes,${ticket.number},Call-out,Approved`,
      `Employee,Employee,2027-01-06,00:00,00:50,50,0.8333,Yes,${ticket.number},Call-out,Approved`,
      'Employee,Employee,2027-01-07,07:00,07:30,30,0.5000,No,,"\'=Travel",Late entry',
      'Leaver,Employee,2027-01-05,09:00,10:00,60,1.0000,No,,,Not approved',
      `Contractor,Contractor,2027-01-05,09:00,11:00,120,2.0000,Yes,${ticket.number},,Not approved`,
    ]);
  });

  test('names the download after its week', async () => {
    const { headers } = await admin.request('GET', EXPORT_PATH);
    assert.match(
      headers.get('content-disposition'),
      /^attachment; filename="?payroll-2027-01-04\.csv/,
    );
  });
});
