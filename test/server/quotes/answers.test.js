import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildLine, readPdfText } from '../../support/billingFixtures.js';
import {
  getQuotePath,
  getQuoteToken,
  sendQuote,
} from '../../support/quoteFixtures.js';
import {
  assertRefused,
  startBillingServer,
} from '../billing/startBillingServer.js';

const { server, admin, technician, createAssignedTicket, deliverMails } =
  await startBillingServer();

async function createQuotedTicket(quoteFields, ticketFields) {
  const ticket = await createAssignedTicket(ticketFields);
  const quote = await sendQuote(technician, ticket, quoteFields);
  return {
    ticket,
    quote,
    pagePath: `/quote/${await getQuoteToken(admin, quote)}`,
  };
}

async function getPageHtml(pagePath) {
  return String(await server.anonymous.get(pagePath));
}

function submitAnswer(pagePath, status, comment = '') {
  const form = new URLSearchParams({ status, comment });
  return server.anonymous.request('POST', pagePath, Buffer.from(String(form)), {
    'content-type': 'application/x-www-form-urlencoded',
  });
}

async function getQuoteStatus(ticket) {
  const { quotes } = await admin.get(`/tickets/${ticket.id}`);
  return quotes[0].status;
}

async function listQuoteNotifications(user, ticket) {
  const { items } = await user.get('/notifications');
  return items
    .filter(({ type, ticketId }) => type === 'quote' && ticketId === ticket.id)
    .map(({ title }) => title);
}

test('a quote is emailed with its link and PDF, and is valid for 30 days', async () => {
  server.clock.setTime('2025-01-01T00:30:00+11:00');
  const { ticket, pagePath } = await createQuotedTicket();

  const [mail] = await deliverMails(ticket);
  assert.ok(mail.html.includes(`href="https://jobs.example${pagePath}"`));
  assert.match(
    await readPdfText(mail.attachments[0].content),
    /Quote QUO-2025-0001 .* Valid until 31 January 2025 .* GST 10% \$90\.00 Total \$990\.00/,
  );
});

test('a repeated id issues no second quote', async () => {
  const body = { id: randomUUID(), lines: [buildLine(50_00)] };
  const { ticket } = await createQuotedTicket(body);
  await assertRefused(
    technician,
    `/tickets/${ticket.id}/quotes`,
    body,
    'already_exists',
  );
});

test('the request can’t set a quote’s status or total', async () => {
  const { quote } = await createQuotedTicket({
    status: 'accepted',
    totalCents: 1,
  });
  assert.deepEqual([quote.status, quote.totalCents], ['sent', 990_00]);
});

test('an expiry date in the past is refused', async () => {
  const ticket = await createAssignedTicket();
  const body = { lines: [buildLine(50_00)], expiryDate: '2020-01-01' };
  await assertRefused(
    technician,
    `/tickets/${ticket.id}/quotes`,
    body,
    'expiry_in_past',
  );
});

test('a mail scanner’s requests change nothing', async () => {
  const { ticket, pagePath } = await createQuotedTicket();
  for (const method of ['HEAD', 'GET', 'POST']) {
    await server.anonymous.request(method, `${pagePath}?status=accepted`);
  }
  assert.equal(await getQuoteStatus(ticket), 'sent');
});

test('parallel acceptances notify the assignee once', async () => {
  const { ticket, pagePath } = await createQuotedTicket();
  await Promise.all(
    Array.from({ length: 5 }, () => submitAnswer(pagePath, 'accepted')),
  );
  assert.deepEqual(await listQuoteNotifications(technician, ticket), [
    `The customer accepted the quote on #${ticket.number}`,
  ]);
});

test('an answer on an unassigned ticket notifies the admins', async () => {
  const { ticket, pagePath } = await createQuotedTicket(
    {},
    { assigneeId: null },
  );
  await submitAnswer(pagePath, 'declined');
  assert.deepEqual(await listQuoteNotifications(admin, ticket), [
    `The customer declined the quote on #${ticket.number}`,
  ]);
});

test('the customer can’t change their answer', async () => {
  const { pagePath } = await createQuotedTicket();
  await submitAnswer(pagePath, 'accepted');
  await submitAnswer(pagePath, 'declined');
  assert.match(await getPageHtml(pagePath), /<h1>Quote accepted/);
});

for (const [status, answer, expectedStatus] of [
  ['awaiting_customer', 'declined', 'open'],
  ['resolved', 'accepted', 'open'],
  ['resolved', 'declined', 'resolved'],
]) {
  test(`a quote ${answer} while its ticket is ${status} leaves it ${expectedStatus}`, async () => {
    const { ticket, pagePath } = await createQuotedTicket();
    await technician.patch(`/tickets/${ticket.id}`, {
      status,
      fromStatus: ticket.status,
    });
    await submitAnswer(pagePath, answer);
    assert.equal(
      (await admin.get(`/tickets/${ticket.id}`)).status,
      expectedStatus,
    );
  });
}

for (const [instant, expectedHeading] of [
  ['2026-03-10T23:59:00+11:00', 'Quote accepted'],
  ['2026-03-11T00:00:00+11:00', 'This quote has expired'],
]) {
  test(`accepting a quote valid until 10 March at ${instant} shows "${expectedHeading}"`, async () => {
    server.clock.setTime('2026-03-01T09:00:00+11:00');
    const { pagePath } = await createQuotedTicket({ expiryDate: '2026-03-10' });
    server.clock.setTime(instant);
    await submitAnswer(pagePath, 'accepted');
    assert.ok((await getPageHtml(pagePath)).includes(`<h1>${expectedHeading}`));
  });
}

test('a withdrawn quote can’t be accepted', async () => {
  const { ticket, quote, pagePath } = await createQuotedTicket();
  await technician.post(`${getQuotePath(quote)}/withdraw`);
  await submitAnswer(pagePath, 'accepted');
  assert.equal(await getQuoteStatus(ticket), 'withdrawn');
});

test('a deleted ticket’s quote page is not found', async () => {
  const { ticket, pagePath } = await createQuotedTicket();
  await admin.post('/tickets/delete', { ids: [ticket.id] });
  assert.equal((await server.anonymous.request('GET', pagePath)).status, 404);
  assert.equal((await submitAnswer(pagePath, 'accepted')).status, 404);
});

test('markup in a line or the subject stays text on the page', async () => {
  const markup = '<i>Tap</i>';
  const { pagePath } = await createQuotedTicket(
    { lines: [buildLine(50_00, { description: markup })] },
    { subject: markup },
  );
  const html = await getPageHtml(pagePath);
  assert.equal(html.match(/&lt;i&gt;Tap/g).length, 2);
  assert.ok(!html.includes(markup));
});
