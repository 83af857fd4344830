import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@kelpie/rules/dates/duration';
import { addJob } from '../../../server/jobs/addJob.js';
import {
  buildLine,
  createDraft,
  getInvoicePath,
  issueInvoice,
  recordCash,
  reloadInvoice,
} from '../../support/billingFixtures.js';
import { buildTimeEntry, logTime } from '../../support/timeFixtures.js';
import { assertRefused, startBillingServer } from './startBillingServer.js';

const { server, admin, technician, createAssignedTicket } =
  await startBillingServer();

function assertDraftRefused(ticket, body, expectedCode) {
  return assertRefused(
    technician,
    `/tickets/${ticket.id}/invoices`,
    body,
    expectedCode,
  );
}

async function createTicketWithTime(fields) {
  const ticket = await createAssignedTicket();
  const entry = await logTime(technician, ticket, {
    billable: true,
    ...fields,
  });
  return { ticket, entry, body: { timeEntryIds: [entry.id] } };
}

test('a draft prices time from minutes, and has no number', async () => {
  const { ticket, body } = await createTicketWithTime({ minutes: 50 });
  const draft = await createDraft(technician, ticket, {
    ...body,
    lines: [buildLine(14_50, { qty: 0.29 })],
  });

  assert.deepEqual(
    draft.lines.map(line => line.amountCents),
    [83_33, 4_21],
  );
  assert.deepEqual(
    [draft.subtotalCents, draft.gstCents, draft.totalCents],
    [87_54, 8_75, 96_29],
  );
  assert.deepEqual([draft.status, draft.number], ['draft', null]);
});

const INVALID_LINES = [
  ['no lines', [], 'invalid_lines'],
  ['a total of zero', [buildLine(0)], 'invalid_lines'],
  ['a negative total', [buildLine(10_00), buildLine(-20_00)], 'invalid_lines'],
  ['a total over the limit', [buildLine(1_000_000_00)], 'invalid_lines'],
  ['a quantity of zero', [buildLine(1_00, { qty: 0 })], 'invalid_input'],
  ['five decimal places', [buildLine(1_00, { qty: 1.00001 })], 'invalid_input'],
  ['a fraction of a cent', [buildLine(10.5)], 'invalid_input'],
  ['201 lines', Array(201).fill(buildLine(1_00)), 'invalid_input'],
  [
    'oversized lines that cancel out',
    [
      buildLine(1_000_000_00, { qty: 99_999 }),
      buildLine(-1_000_000_00, { qty: 99_999 }),
      buildLine(1_00),
    ],
    'invalid_input',
  ],
];

for (const [name, lines, expectedCode] of INVALID_LINES) {
  test(`a draft with ${name} is refused`, async () => {
    await assertDraftRefused(
      await createAssignedTicket(),
      { lines },
      expectedCode,
    );
  });
}

test('a time entry that is listed twice is billed once', async () => {
  const { ticket, entry } = await createTicketWithTime();
  const draft = await createDraft(technician, ticket, {
    timeEntryIds: [entry.id, entry.id],
  });

  assert.equal(draft.totalCents, 220_00);
});

test('non-billable time is refused', async () => {
  const { ticket, body } = await createTicketWithTime({ billable: false });

  await assertDraftRefused(ticket, body, 'time_not_billable');
});

test('the refusal names every missing business setting', async () => {
  const { ticket, body } = await createTicketWithTime();
  await server.db
    .updateTable('business')
    .set({ name: '', abn: '', hourlyRateCents: 0 })
    .execute();

  assert.equal(
    await assertDraftRefused(ticket, body, 'business_details_required'),
    'An admin must first set the business name, ABN and hourly rate in Profile, under Business settings',
  );
});

test('an invoice without time needs no hourly rate', async () => {
  await admin.patch('/business', { hourlyRateCents: 0 });
  const invoice = await issueInvoice(technician, await createAssignedTicket());

  assert.equal(invoice.status, 'sent');
});

test('an abandoned draft leaves its time free for another invoice', async () => {
  const { ticket, body } = await createTicketWithTime();
  await createDraft(admin, ticket, body);
  const invoice = await issueInvoice(technician, ticket, body);

  assert.equal(invoice.totalCents, 220_00);
});

test('a draft is not sent after its time was corrected', async () => {
  const { ticket, entry, body } = await createTicketWithTime();
  const draft = await createDraft(technician, ticket, body);
  await technician.patch(
    `/tickets/${ticket.id}/time-entries/${entry.id}`,
    buildTimeEntry({ minutes: 60 }),
  );

  await assertRefused(
    technician,
    `${getInvoicePath(draft)}/send`,
    undefined,
    'time_changed',
  );
});

test('saving a draft with the same id replaces it', async () => {
  const ticket = await createAssignedTicket();
  const { id } = await createDraft(technician, ticket);
  await createDraft(technician, ticket, { id, lines: [buildLine(10_00)] });

  const { invoices } = await technician.get(`/tickets/${ticket.id}`);
  assert.deepEqual(
    invoices.map(invoice => invoice.totalCents),
    [11_00],
  );
});

test('a draft cannot replace an issued invoice', async () => {
  const ticket = await createAssignedTicket();
  const invoice = await issueInvoice(technician, ticket);

  await assertDraftRefused(
    ticket,
    { id: invoice.id, lines: [buildLine(10_00)] },
    'already_exists',
  );
  assert.deepEqual(await reloadInvoice(technician, invoice), invoice);
});

test('only drafts older than a week are deleted', async () => {
  const ticket = await createAssignedTicket();
  const invoice = await issueInvoice(technician, ticket);
  const oldDraft = await createDraft(technician, ticket);
  await recordCash(technician, ticket, 10_00, { invoiceId: oldDraft.id });
  server.clock.advance(8 * DAY_MS);
  const recentDraft = await createDraft(technician, ticket);

  await addJob(server.db, 'delete_abandoned_draft_invoices', {});
  await server.runJobs();

  const { invoices } = await technician.get(`/tickets/${ticket.id}`);
  assert.deepEqual(
    invoices.map(({ id }) => id),
    [invoice.id, recentDraft.id],
  );
});
