import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';
import { createTicket } from '../../support/ticketFixtures.js';
import {
  buildTimeEntry,
  getTimesheet,
  logTime,
} from '../../support/timeFixtures.js';

let server, admin, technician, ticket;

before(async () => {
  server = await startTestServer();
  admin = await server.createUser({ role: 'admin' });
});

after(() => server.close());

beforeEach(async () => {
  technician = await server.createUser();
  ticket = await createTicket(admin, { assigneeId: technician.id });
});

const getEntriesPath = ({ id }) => `/tickets/${id}/time-entries`;

async function listTicketEntries() {
  const { timeEntries } = await admin.get(`/tickets/${ticket.id}`);
  return timeEntries;
}

describe('logging time', () => {
  test('adds the entry to the ticket', async () => {
    const entry = await logTime(technician, ticket, { description: 'Element' });
    assert.deepEqual(await listTicketEntries(), [entry]);
  });

  for (const [minutes, expected] of [
    [0.5, 1],
    [89.49, 89],
    [89.5, 90],
    [960, 960],
  ]) {
    test(`stores ${minutes} minutes as ${expected}`, async () => {
      const entry = await logTime(technician, ticket, { minutes });
      assert.equal(entry.minutes, expected);
    });
  }

  for (const minutes of [-60, 0, 0.49, 960.01]) {
    test(`refuses a period of ${minutes} minutes`, async () => {
      const { status, body } = await technician.request(
        'POST',
        getEntriesPath(ticket),
        buildTimeEntry({ minutes }),
      );
      assert.deepEqual([status, body.code], [422, 'invalid_period']);
    });

    test(`has a constraint against a period of ${minutes} minutes`, async () => {
      const { id } = await logTime(technician, ticket);
      await assert.rejects(
        server.db
          .updateTable('timeEntries')
          .set(buildTimeEntry({ minutes }))
          .where('id', '=', id)
          .execute(),
        /violates check constraint "time_entries_(min|max)_duration"/,
      );
    });
  }

  test('ignores the fields that only the server sets', async () => {
    const entry = await technician.post(getEntriesPath(ticket), {
      ...buildTimeEntry({ minutes: 60 }),
      minutes: 600,
      userId: admin.id,
      ticketId: randomUUID(),
      invoiceId: randomUUID(),
    });
    assert.deepEqual(
      [entry.minutes, entry.userId, entry.ticketId, entry.invoiceId],
      [60, technician.id, ticket.id, null],
    );
  });

  test('accepts an overlap', async () => {
    await logTime(technician, ticket);
    await logTime(technician, ticket);
    assert.equal((await listTicketEntries()).length, 2);
  });

  test('accepts queued time after the ticket was reassigned', async () => {
    await admin.patch(`/tickets/${ticket.id}`, { assigneeId: admin.id });
    const entry = await logTime(technician, ticket);
    assert.deepEqual(await listTicketEntries(), [entry]);
  });

  test('stores time with no ticket as non-billable', async () => {
    const entry = await logTime(technician, null, { ticketId: ticket.id });
    assert.deepEqual([entry.ticketId, entry.billable], [null, false]);
  });

  test('refuses billable time with no ticket', async () => {
    const { body } = await technician.request(
      'POST',
      '/time-entries',
      buildTimeEntry({ billable: true }),
    );
    assert.equal(body.code, 'billable_without_ticket');
  });
});

describe('correcting time', () => {
  let entry, entryPath;

  beforeEach(async () => {
    entry = await logTime(technician, ticket, { description: 'Element' });
    entryPath = `${getEntriesPath(ticket)}/${entry.id}`;
  });

  test('changes only the given fields', async () => {
    const { minutes, billable, description } = await technician.patch(
      entryPath,
      buildTimeEntry({ minutes: 45 }),
    );
    assert.deepEqual([minutes, billable, description], [45, true, 'Element']);
  });

  test('keeps the old values, with who replaced them', async () => {
    await admin.patch(
      entryPath,
      buildTimeEntry({ minutes: 45, description: 'Valve' }),
    );
    const { corrections } = await getTimesheet(technician);
    assert.deepEqual(
      corrections.map(old => [
        old.end,
        old.minutes,
        old.description,
        old.correctedBy,
      ]),
      [[entry.end, 120, 'Element', admin.id]],
    );
  });

  test('records no correction when nothing changes', async () => {
    await technician.patch(entryPath, { description: 'Element' });
    assert.deepEqual((await getTimesheet(technician)).corrections, []);
  });

  test('checks a new start against the stored end', async () => {
    const { body } = await technician.request('PATCH', entryPath, {
      start: entry.end,
    });
    assert.equal(body.code, 'invalid_period');
  });

  test('ignores the fields that only the server sets', async () => {
    const response = await technician.patch(entryPath, {
      minutes: 600,
      userId: admin.id,
      invoiceId: randomUUID(),
    });
    assert.deepEqual(response, entry);
  });

  test('refuses a colleague who can see the ticket', async () => {
    const colleague = await server.createUser();
    await admin.patch(`/tickets/${ticket.id}`, { assigneeId: colleague.id });
    const { status } = await colleague.request('PATCH', entryPath, {
      billable: false,
    });
    assert.equal(status, 403);
  });

  test('refuses the id of another ticket’s entry', async () => {
    const otherTicket = await createTicket(admin);
    const { status } = await admin.request(
      'PATCH',
      `${getEntriesPath(otherTicket)}/${entry.id}`,
      { billable: false },
    );
    assert.equal(status, 404);
  });

  test('lets the author correct time on a deleted ticket', async () => {
    await admin.post('/tickets/delete', { ids: [ticket.id] });
    const { minutes } = await technician.patch(
      `/time-entries/${entry.id}`,
      buildTimeEntry({ minutes: 45 }),
    );
    assert.equal(minutes, 45);
  });

  for (const method of ['PATCH', 'DELETE']) {
    test(`refuses an admin’s ${method} once the entry is invoiced`, async () => {
      await admin.patch('/business', {
        name: 'Sample Plumbing',
        abn: '51824753556',
        address: '1 Sample St',
        hourlyRateCents: 10_000,
      });
      const invoicesPath = `/tickets/${ticket.id}/invoices`;
      const invoice = await admin.post(invoicesPath, {
        timeEntryIds: [entry.id],
        lines: [],
      });
      await admin.post(`${invoicesPath}/${invoice.id}/send`, {});

      const { status, body } = await admin.request(
        method,
        `/time-entries/${entry.id}`,
        { description: 'Valve' },
      );
      assert.deepEqual([status, body.code], [409, 'time_entry_invoiced']);
    });
  }
});

describe('removing time', () => {
  test('takes the entry off the ticket', async () => {
    const entry = await logTime(technician, ticket);
    await technician.delete(`/time-entries/${entry.id}`);
    assert.deepEqual(await listTicketEntries(), []);
  });

  test('keeps the removed values', async () => {
    const entry = await logTime(technician, ticket);
    await technician.delete(`/time-entries/${entry.id}`);
    const { corrections } = await getTimesheet(technician);
    assert.deepEqual(
      corrections.map(old => [old.timeEntryId, old.minutes, old.isRemoval]),
      [[entry.id, 120, true]],
    );
  });

  test('is not undone by a replay of the entry’s creation', async () => {
    const request = [
      getEntriesPath(ticket),
      buildTimeEntry({ id: randomUUID() }),
      { 'idempotency-key': randomUUID() },
    ];
    const entry = await technician.post(...request);
    await technician.delete(`/time-entries/${entry.id}`);
    await technician.post(...request);
    assert.deepEqual(await listTicketEntries(), []);
  });
});
