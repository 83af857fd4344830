import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@kelpie/rules/dates/duration';
import { issueInvoice, voidInvoice } from '../../support/billingFixtures.js';
import { addPart } from '../../support/partFixtures.js';
import {
  createAcceptedQuote,
  getQuotePath,
  invoiceQuote,
  sendQuote,
} from '../../support/quoteFixtures.js';
import { logTime } from '../../support/timeFixtures.js';
import {
  assertRefused,
  startBillingServer,
} from '../billing/startBillingServer.js';

const WORK_START = '2026-03-03T09:00:00+11:00';

const { server, admin, technician, createAssignedTicket, deliverMails } =
  await startBillingServer();

async function recordWork(ticket, start = WORK_START) {
  return {
    entry: await logTime(technician, ticket, { start }),
    part: await addPart(technician, ticket, { fittedAt: start }),
  };
}

async function createQuotedJob() {
  const ticket = await createAssignedTicket();
  const quote = await createAcceptedQuote(technician, ticket);
  return { ticket, quote, ...(await recordWork(ticket)) };
}

async function listLinkedInvoiceIds(ticket) {
  const { quotes, timeEntries, parts } = await admin.get(
    `/tickets/${ticket.id}`,
  );
  return [...quotes, ...timeEntries, ...parts].map(
    ({ invoiceId }) => invoiceId,
  );
}

test('the invoice has the quoted total, and covers the time and parts', async () => {
  const { ticket, quote } = await createQuotedJob();
  const { id, status, totalCents } = await invoiceQuote(technician, quote);

  assert.deepEqual([status, totalCents], ['sent', 990_00]);
  assert.deepEqual(await listLinkedInvoiceIds(ticket), [id, id, id]);
});

test('parallel requests issue and email one invoice', async () => {
  const { ticket, quote } = await createQuotedJob();
  const invoices = await Promise.all(
    [technician, admin, technician, admin].map(user =>
      invoiceQuote(user, quote),
    ),
  );

  assert.equal(new Set(invoices.map(({ number }) => number)).size, 1);
  const mails = await deliverMails(ticket);
  assert.equal(
    mails.filter(({ subject }) => subject.includes('Tax invoice')).length,
    1,
  );
});

test('an extra part stays available for the next invoice', async () => {
  const { ticket, quote, part } = await createQuotedJob();
  await invoiceQuote(technician, quote, { extraIds: [part.id] });

  const nextInvoice = await issueInvoice(technician, ticket, {
    partIds: [part.id],
  });
  assert.equal(nextInvoice.totalCents, 74_80);
});

test('earlier work that syncs after the invoice is covered', async () => {
  const { ticket, quote } = await createQuotedJob();
  const { id } = await invoiceQuote(admin, quote);

  const { entry, part } = await recordWork(ticket);
  assert.deepEqual([entry.invoiceId, part.invoiceId], [id, id]);
});

test('work done after the invoice is not covered', async () => {
  const { ticket, quote } = await createQuotedJob();
  server.clock.advance(-HOUR_MS);
  await invoiceQuote(admin, quote);
  server.clock.reset();

  const { entry, part } = await recordWork(ticket, server.clock.now());
  assert.deepEqual([entry.invoiceId, part.invoiceId], [null, null]);
});

test('non-billable time is not linked to the invoice', async () => {
  const { ticket, quote, entry } = await createQuotedJob();
  await technician.patch(`/time-entries/${entry.id}`, { billable: false });
  const { id } = await invoiceQuote(technician, quote);

  assert.deepEqual(await listLinkedInvoiceIds(ticket), [id, null, id]);
});

test('voiding the invoice releases the quote, the time and the parts', async () => {
  const { ticket, quote } = await createQuotedJob();
  await voidInvoice(technician, await invoiceQuote(technician, quote));

  assert.deepEqual(await listLinkedInvoiceIds(ticket), [null, null, null]);
});

test('an unanswered quote can’t be invoiced', async () => {
  const quote = await sendQuote(technician, await createAssignedTicket());
  await assertRefused(
    technician,
    `${getQuotePath(quote)}/invoice`,
    {},
    'quote_not_accepted',
  );
});

test('an invoiced quote can’t be withdrawn or declined', async () => {
  const { quote } = await createQuotedJob();
  await invoiceQuote(technician, quote);

  for (const action of ['withdraw', 'answer']) {
    await assertRefused(
      technician,
      `${getQuotePath(quote)}/${action}`,
      { status: 'declined' },
      'quote_not_changeable',
    );
  }
});

test('a quote from another ticket is not found', async () => {
  const { quote } = await createQuotedJob();
  const { id: ticketId } = await createAssignedTicket();

  for (const action of ['email', 'answer', 'withdraw', 'invoice']) {
    await assertRefused(
      technician,
      `${getQuotePath({ ...quote, ticketId })}/${action}`,
      { status: 'declined' },
      'not_found',
    );
  }
});
