import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays } from '@kelpie/rules/dates/businessTime';
import { listAllItems } from '../../support/apiClient.js';
import {
  getInvoicePath,
  getPaymentPath,
  issueInvoice,
  recordCash,
  voidInvoice,
} from '../../support/billingFixtures.js';
import {
  assertRefused,
  startBillingServer,
} from '../billing/startBillingServer.js';

const { server, admin, createAssignedTicket, deliverMails } =
  await startBillingServer();

// 08:00 in Sydney is the previous date in UTC.
function setBusinessDate(date) {
  server.clock.setTime(`${date}T08:00:00+10:00`);
}

describe('unpaid invoices', () => {
  test('are grouped by days overdue, in the summary and the list alike', async () => {
    const today = '2020-09-01';
    const expectedDays = {
      current: [0],
      days1To30: [30, 1],
      days31To60: [60, 31],
      over60Days: [61],
    };
    const ticket = await createAssignedTicket();
    for (const dayCount of Object.values(expectedDays).flat()) {
      setBusinessDate(addDays(today, -dayCount - 14));
      await issueInvoice(admin, ticket);
    }
    setBusinessDate(today);

    const { unpaid } = await admin.get('/reports/summary');
    assert.deepEqual(
      unpaid.map(({ age }) => age),
      Object.keys(expectedDays),
    );
    for (const { age, balanceCents } of unpaid) {
      const { items } = await admin.get(`/reports/unpaid-invoices?age=${age}`);
      assert.deepEqual(
        items.map(({ dueDate }) => dueDate),
        expectedDays[age].map(dayCount => addDays(today, -dayCount)),
      );
      assert.equal(balanceCents, items.length * 220_00);
    }
  });

  test('list the balance of a deleted ticket’s invoice, unlinked', async () => {
    const ticket = await createAssignedTicket();
    const invoice = await issueInvoice(admin, ticket);
    await recordCash(admin, ticket, 20_00);
    await admin.post('/tickets/delete', { ids: [ticket.id] });

    const items = await listAllItems(admin, '/reports/unpaid-invoices');
    const { balanceCents, ticketId, subject } = items.find(
      ({ id }) => id === invoice.id,
    );
    assert.deepEqual([balanceCents, ticketId, subject], [200_00, null, null]);
  });

  test('name the ticket to restore only while it is deleted', async () => {
    const ticket = await createAssignedTicket();
    const invoice = await issueInvoice(admin, ticket);
    async function getDeletedTicketId() {
      const items = await listAllItems(admin, '/reports/unpaid-invoices');
      return items.find(({ id }) => id === invoice.id).deletedTicketId;
    }
    assert.equal(await getDeletedTicketId(), null);

    await admin.post('/tickets/delete', { ids: [ticket.id] });

    assert.equal(await getDeletedTicketId(), ticket.id);
  });
});

describe('a reminder', () => {
  async function prepareReminder() {
    const ticket = await createAssignedTicket();
    const invoice = await issueInvoice(admin, ticket);
    return { ticket, invoice, path: `${getInvoicePath(invoice)}/remind` };
  }

  test('gives the overdue balance and attaches the invoice', async () => {
    setBusinessDate('2027-05-03');
    const { ticket, invoice, path } = await prepareReminder();
    await recordCash(admin, ticket, 20_00);
    setBusinessDate('2027-06-01');
    await admin.post(path);

    const mail = (await deliverMails(ticket)).find(({ subject }) =>
      subject.includes('Reminder'),
    );
    assert.match(
      mail.text.replace(/\s+/g, ' '),
      /\$200\.00 for job .* was due on 17 May 2027/,
    );
    assert.equal(mail.attachments[0].filename, `${invoice.number}.pdf`);
  });

  test('is sent at most once on a business date', async () => {
    setBusinessDate('2027-06-01');
    const { path } = await prepareReminder();
    await admin.post(path);

    server.clock.setTime('2027-06-01T23:00:00+10:00');
    await assertRefused(admin, path, undefined, 'already_reminded');
    setBusinessDate('2027-06-02');
    await admin.post(path);
  });

  test('is refused when nothing is owed', async () => {
    const { invoice, path } = await prepareReminder();
    await voidInvoice(admin, invoice);
    await assertRefused(admin, path, undefined, 'nothing_owed');
  });

  test('is refused for an invoice of another ticket', async () => {
    const { invoice } = await prepareReminder();
    const { id: ticketId } = await createAssignedTicket();
    const path = `${getInvoicePath({ ...invoice, ticketId })}/remind`;
    await assertRefused(admin, path, undefined, 'not_found');
  });
});

describe('weekly takings', () => {
  test('count a payment and its refund in their own weeks, and no reversed payment', async () => {
    const ticket = await createAssignedTicket();
    setBusinessDate('2035-06-03');
    const payment = await recordCash(admin, ticket, 100_00);
    const mistypedPayment = await recordCash(admin, ticket, 999_00);
    setBusinessDate('2035-06-04');
    await recordCash(admin, ticket, 70_00, { method: 'eftpos' });
    await admin.post(`${getPaymentPath(mistypedPayment)}/reverse`, {
      reason: 'Typo',
    });
    await admin.post(`${getPaymentPath(payment)}/refunds`, {
      amountCents: 30_00,
      reason: 'Overpaid',
    });

    const { takings } = await admin.get('/reports/summary');
    assert.deepEqual(takings.slice(0, 3), [
      { weekStart: '2035-06-04', cashCents: -30_00, electronicCents: 70_00 },
      { weekStart: '2035-05-28', cashCents: 100_00, electronicCents: 0 },
      { weekStart: '2035-05-21', cashCents: 0, electronicCents: 0 },
    ]);
  });
});
