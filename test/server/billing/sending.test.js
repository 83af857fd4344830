import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createDraft,
  getInvoicePath,
  issueInvoice,
  readPdfText,
  reloadInvoice,
  sendDraft,
} from '../../support/billingFixtures.js';
import { logTime } from '../../support/timeFixtures.js';
import { assertRefused, startBillingServer } from './startBillingServer.js';

const { server, admin, technician, createAssignedTicket, deliverMails } =
  await startBillingServer();

async function issueInvoiceAt(instant) {
  server.clock.setTime(instant);
  return issueInvoice(technician, await createAssignedTicket());
}

test('the customer is emailed the invoice with its PDF', async () => {
  const ticket = await createAssignedTicket();
  const invoice = await issueInvoice(technician, ticket);
  const [mail] = await deliverMails(ticket);

  assert.equal(
    mail.subject,
    `Tax invoice ${invoice.number} from Bayside Plumbing [#${ticket.number}]`,
  );
  assert.match(mail.text, /\$220\.00 is due by/);
  assert.equal(mail.attachments[0].filename, `${invoice.number}.pdf`);
  assert.match(
    await readPdfText(mail.attachments[0].content),
    /Total \$220\.00/,
  );
});

test('sending again returns the invoice unchanged and emails nothing more', async () => {
  const ticket = await createAssignedTicket();
  const invoice = await issueInvoice(technician, ticket);

  assert.deepEqual(await sendDraft(admin, invoice), invoice);
  assert.equal((await deliverMails(ticket)).length, 1);
});

test('a failed email leaves the invoice issued, and Retry delivers it', async context => {
  const ticket = await createAssignedTicket();
  const invoice = await issueInvoice(technician, ticket);
  const sendMail = context.mock.method(server.mailer, 'sendMail', async () => {
    throw Object.assign(new Error('Message refused'), {
      code: 'EMESSAGE',
      responseCode: 554,
      response: '554 Refused',
    });
  });
  await server.runJobs();
  sendMail.mock.restore();

  const { messages } = await technician.get(`/tickets/${ticket.id}`);
  assert.equal(messages[0].sendState, 'failed');
  assert.deepEqual(await reloadInvoice(technician, invoice), invoice);

  await technician.post(
    `/tickets/${ticket.id}/messages/${messages[0].id}/retry`,
    {},
  );
  assert.equal((await deliverMails(ticket))[0].attachments.length, 1);
});

for (const email of ['', 'jobs@business.example']) {
  test(`a customer with the address "${email}" is invoiced without an email`, async () => {
    const ticket = await createAssignedTicket({
      customer: { email, phone: '0491 570 156' },
    });
    const invoice = await issueInvoice(technician, ticket);

    assert.deepEqual([invoice.status, invoice.buyer.email], ['sent', email]);
    assert.deepEqual(
      (await technician.get(`/tickets/${ticket.id}`)).messages,
      [],
    );
  });
}

test('a copy goes to the address that the customer has now', async () => {
  const ticket = await createAssignedTicket();
  const invoice = await issueInvoice(technician, ticket);
  await admin.patch(`/customers/${ticket.customerId}`, {
    email: 'accounts@harbour.example',
  });

  const message = await technician.post(`${getInvoicePath(invoice)}/email`);
  assert.deepEqual(message.to, ['accounts@harbour.example']);
});

test('a copy goes to the buyer after the ticket is moved to another customer', async () => {
  const ticket = await createAssignedTicket();
  const invoice = await issueInvoice(technician, ticket);
  const { customerId } = await createAssignedTicket({
    customer: { name: 'Bayview Motel', phone: '' },
  });
  await admin.patch(`/tickets/${ticket.id}`, { customerId });

  const message = await technician.post(`${getInvoicePath(invoice)}/email`);
  assert.deepEqual(message.to, [ticket.customer.email]);
});

test('a draft cannot be emailed', async () => {
  const draft = await createDraft(technician, await createAssignedTicket());

  await assertRefused(
    technician,
    `${getInvoicePath(draft)}/email`,
    undefined,
    'invoice_not_issued',
  );
});

test('sending freezes the seller, buyer and lines', async () => {
  const ticket = await createAssignedTicket();
  const entry = await logTime(technician, ticket, { billable: true });
  const invoice = await issueInvoice(technician, ticket, {
    timeEntryIds: [entry.id],
  });
  const pdfPath = `${getInvoicePath(invoice)}/pdf`;
  const expectedText = await readPdfText(await technician.get(pdfPath));

  await admin.patch('/business', {
    name: 'Renamed Plumbing',
    hourlyRateCents: 150_00,
  });
  await admin.patch(`/customers/${ticket.customerId}`, {
    name: 'Renamed Dental',
  });

  assert.equal(await readPdfText(await technician.get(pdfPath)), expectedText);
});

test('numbers start again at the new year in the business’s time zone', async () => {
  const invoices = [
    await issueInvoiceAt('2040-12-31T23:58:00+11:00'),
    await issueInvoiceAt('2040-12-31T23:59:00+11:00'),
    await issueInvoiceAt('2041-01-01T00:00:00+11:00'),
  ];

  assert.deepEqual(
    invoices.map(invoice => invoice.number),
    ['INV-2040-0001', 'INV-2040-0002', 'INV-2041-0001'],
  );
});

test('the due date is the issue date plus the payment terms', async () => {
  const invoice = await issueInvoiceAt('2042-03-01T08:00:00+11:00');

  assert.deepEqual(
    [invoice.issueDate, invoice.dueDate],
    ['2042-03-01', '2042-03-15'],
  );
});

test('two users invoicing the same hour bill it once, and leave no gap in the numbers', async () => {
  const ticket = await createAssignedTicket();
  const entry = await logTime(technician, ticket, {
    billable: true,
    minutes: 60,
  });
  const users = [technician, admin];
  const drafts = await Promise.all(
    users.map(user => createDraft(user, ticket, { timeEntryIds: [entry.id] })),
  );
  server.clock.setTime('2043-06-01T00:00:00Z');

  const responses = await Promise.all(
    users.map((user, index) =>
      user.request('POST', `${getInvoicePath(drafts[index])}/send`),
    ),
  );

  assert.deepEqual(
    responses.map(({ body }) => body.number ?? body.message).sort(),
    ['INV-2043-0001', 'Some of this time is already on INV-2043-0001'],
  );
  assert.equal(
    (await issueInvoice(technician, ticket)).number,
    'INV-2043-0002',
  );
});

test('fifty invoices sent at once get fifty consecutive numbers', async () => {
  const drafts = await Promise.all(
    Array.from({ length: 50 }, async () =>
      createDraft(technician, await createAssignedTicket()),
    ),
  );
  server.clock.setTime('2044-06-01T00:00:00Z');

  const invoices = await Promise.all(
    drafts.map(draft => sendDraft(technician, draft)),
  );

  assert.deepEqual(
    invoices.map(invoice => invoice.number).sort(),
    drafts.map((_, index) => `INV-2044-${String(index + 1).padStart(4, '0')}`),
  );
});
