import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settleAccount } from '@kelpie/rules/billing/account';
import { listInvoiceTotalRows } from '@kelpie/rules/billing/documentText';
import { parseAmount } from '@kelpie/rules/billing/money';
import {
  getInvoicePath,
  readPdfText,
  setUpBusiness,
} from '../../support/billingFixtures.js';
import { fc } from '../../support/property.js';
import { assertExports, getExportTotals } from './assertExports.js';
import {
  ACTIONS,
  HOURLY_RATE_CENTS,
  addGst,
  anyAction,
  getModelBalance,
  sumValues,
} from './moneyActions.js';
import { startBillingServer } from './startBillingServer.js';

const RUN_COUNT = 12;
const TOTAL_ROW_PATTERN =
  /(Subtotal|GST 10%|Total|Adjustments|Amount paid|Balance due):?\s+(-?\$[\d,]+\.\d\d)/g;

const { server, createAssignedTicket, deliverMails } =
  await startBillingServer();

function sumAllocations({ allocations }, field, id) {
  return sumValues(
    allocations
      .filter(allocation => allocation[field] === id)
      .map(({ amountCents }) => amountCents),
  );
}

function getExpectedTotals(
  ticket,
  { id, subtotalCents, currentSubtotalCents, isVoid },
) {
  const totalCents = addGst(subtotalCents);
  const adjustedCents = addGst(currentSubtotalCents) - totalCents;
  const paidCents = sumAllocations(ticket, 'invoiceId', id);
  return {
    Subtotal: subtotalCents,
    'GST 10%': totalCents - subtotalCents,
    Total: totalCents,
    ...(adjustedCents !== 0 && { Adjustments: adjustedCents }),
    'Amount paid': paidCents,
    'Balance due': isVoid ? 0 : totalCents + adjustedCents - paidCents,
  };
}

function parseTotals(text) {
  return Object.fromEntries(
    [...text.matchAll(TOTAL_ROW_PATTERN)].map(([, label, amount]) => [
      label,
      parseAmount(amount),
    ]),
  );
}

function assertBalances(ticket, model) {
  const account = settleAccount(ticket);
  const expectedBalanceCents = getModelBalance(model);

  assert.deepEqual(account.invoices, ticket.invoices);
  assert.deepEqual(account.allocations, ticket.allocations);
  assert.equal(account.balanceCents, Math.max(expectedBalanceCents, 0));
  assert.equal(account.creditCents, Math.max(-expectedBalanceCents, 0));

  account.invoices.forEach((invoice, index) => {
    const screenTotals = listInvoiceTotalRows(invoice).map(
      ({ label, cents }) => [label, cents],
    );
    assert.deepEqual(
      Object.fromEntries(screenTotals),
      getExpectedTotals(ticket, model.invoices[index]),
    );
  });
  for (const { id, netCents } of model.payments) {
    assert.ok(sumAllocations(ticket, 'paymentId', id) <= netCents);
  }
}

// An offline phone holds the previous ticket and the new payment, and nothing else.
function assertOfflineSettlement(previousTicket, ticket) {
  const { invoices } = settleAccount({
    ...previousTicket,
    payments: ticket.payments,
  });
  assert.deepEqual(invoices, ticket.invoices);
}

async function assertDocuments(admin, ticket, model) {
  const invoices = model.invoices.filter(({ isVoid }) => !isVoid);
  const messages = await Promise.all(
    invoices.map(invoice => admin.post(`${getInvoicePath(invoice)}/email`)),
  );
  const mails = await deliverMails(ticket);

  for (const [index, invoice] of invoices.entries()) {
    const mail = mails.find(
      ({ messageId }) => messageId === messages[index].providerMessageId,
    );
    const expectedTotals = getExpectedTotals(ticket, invoice);

    assert.deepEqual(parseTotals(mail.text), expectedTotals);
    assert.deepEqual(
      parseTotals(await readPdfText(mail.attachments[0].content)),
      expectedTotals,
    );
  }
}

async function runActions(actions) {
  // A new user for each run, so that shrinking stays under the rate limits.
  const admin = await server.createUser({ role: 'admin' });
  const model = { invoices: [], payments: [] };
  await setUpBusiness(admin, { hourlyRateCents: HOURLY_RATE_CENTS });
  const initialExportTotals = await getExportTotals(admin);
  let ticket = await createAssignedTicket();

  for (const action of actions) {
    const previousTicket = ticket;
    await ACTIONS[action.name]({ admin, ticket, model }, action);
    ticket = await admin.get(`/tickets/${ticket.id}`);

    assertBalances(ticket, model);
    if (action.name === 'recordPayment') {
      assertOfflineSettlement(previousTicket, ticket);
    }
  }
  await assertDocuments(admin, ticket, model);
  await assertExports(admin, model, initialExportTotals);
}

test('after any invoices, payments and corrections, the balances, screen, email, PDF and exports agree to the cent', async () => {
  const anyActions = fc.array(anyAction, { minLength: 10, maxLength: 25 });

  await fc.assert(fc.asyncProperty(anyActions, runActions), {
    numRuns: RUN_COUNT,
  });
});
