import assert from 'node:assert/strict';
import {
  buildLine,
  getInvoicePath,
  getPaymentPath,
  issueInvoice,
} from '../../support/billingFixtures.js';
import { fc } from '../../support/property.js';
import { logTime } from '../../support/timeFixtures.js';

// The model uses nothing from rules/, so that it can disagree with them.

export const HOURLY_RATE_CENTS = 137_50;
const reason = 'Correction';

function divideRounded(dividend, divisor) {
  return Number(
    (2n * BigInt(dividend) + BigInt(divisor)) / (2n * BigInt(divisor)),
  );
}

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

export function addGst(subtotalCents) {
  return subtotalCents + divideRounded(subtotalCents, 10);
}

/** Positive when the customer owes money, and negative when they are in credit. */
export function getModelBalance({ invoices, payments }) {
  return (
    sumValues(
      invoices.map(invoice =>
        invoice.isVoid ? 0 : addGst(invoice.currentSubtotalCents),
      ),
    ) - sumValues(payments.map(payment => payment.netCents))
  );
}

function pickRecord(records, index) {
  return records[index % records.length];
}

/** Sends a correction, asserts that it succeeds exactly when `isAllowed`, and returns `isAllowed`. */
async function sendCorrection(admin, path, fields, isAllowed) {
  const { status, body } = await admin.request('POST', path, {
    reason,
    ...fields,
  });
  assert.ok(
    (isAllowed ? [200] : [409, 422]).includes(status),
    `${path} answered ${status}: ${body.message}`,
  );
  return isAllowed;
}

/** Each action makes its request on `ticket`, as it was last read, and updates `model`. */
export const ACTIONS = {
  async issueInvoice({ admin, ticket, model }, { minutes, hundredths, cents }) {
    const entry = await logTime(admin, ticket, { billable: true, minutes });
    const { id, ticketId } = await issueInvoice(admin, ticket, {
      timeEntryIds: [entry.id],
      lines: [buildLine(cents, { qty: hundredths / 100 })],
    });
    const subtotalCents =
      divideRounded(minutes * HOURLY_RATE_CENTS, 60) +
      divideRounded(hundredths * cents, 100);
    model.invoices.push({
      id,
      ticketId,
      subtotalCents,
      currentSubtotalCents: subtotalCents,
    });
  },

  async recordPayment(
    { admin, ticket, model },
    { index, cents, isExact, method },
  ) {
    const balanceCents = getModelBalance(model);
    const amountCents = isExact && balanceCents > 0 ? balanceCents : cents;
    const { id, ticketId } = await admin.post(
      `/tickets/${ticket.id}/payments`,
      {
        method,
        amountCents,
        receivedCents: amountCents + index,
        invoiceId: pickRecord([null, ...model.invoices], index)?.id,
      },
    );
    model.payments.push({ id, ticketId, amountCents, netCents: amountCents });
  },

  async voidInvoice({ admin, ticket, model }, { index }) {
    const invoice = pickRecord(model.invoices, index);
    if (!invoice) {
      return;
    }
    const isAllowed =
      pickRecord(ticket.invoices, index).balanceCents > 0 &&
      !invoice.isAdjusted;
    if (
      await sendCorrection(
        admin,
        `${getInvoicePath(invoice)}/void`,
        {},
        isAllowed,
      )
    ) {
      invoice.isVoid = true;
    }
  },

  async adjustInvoice({ admin, model }, { index, cents, sign, isExact }) {
    const invoice = pickRecord(model.invoices, index);
    if (!invoice) {
      return;
    }
    const subtotalCents =
      sign * ((isExact && invoice.currentSubtotalCents) || cents);
    const isAllowed =
      !invoice.isVoid && invoice.currentSubtotalCents + subtotalCents >= 0;
    const path = `${getInvoicePath(invoice)}/adjustment-notes`;
    if (await sendCorrection(admin, path, { subtotalCents }, isAllowed)) {
      invoice.currentSubtotalCents += subtotalCents;
      invoice.isAdjusted = true;
    }
  },

  async reversePayment({ admin, model }, { index }) {
    const payment = pickRecord(model.payments, index);
    if (!payment) {
      return;
    }
    const isAllowed = payment.netCents === payment.amountCents;
    if (
      await sendCorrection(
        admin,
        `${getPaymentPath(payment)}/reverse`,
        {},
        isAllowed,
      )
    ) {
      payment.netCents = 0;
    }
  },

  async refundPayment({ admin, model }, { index, cents, isExact }) {
    const payment = pickRecord(model.payments, index);
    if (!payment) {
      return;
    }
    const limitCents = Math.min(payment.netCents, -getModelBalance(model));
    const amountCents =
      isExact && limitCents > 0 ? limitCents : Math.ceil(cents / 10);
    const path = `${getPaymentPath(payment)}/refunds`;
    if (
      await sendCorrection(
        admin,
        path,
        { amountCents },
        amountCents <= limitCents,
      )
    ) {
      payment.netCents -= amountCents;
    }
  },
};

export const anyAction = fc.record({
  name: fc.constantFrom(
    'issueInvoice',
    'recordPayment',
    'recordPayment',
    'refundPayment',
    ...Object.keys(ACTIONS),
  ),
  index: fc.nat(20),
  cents: fc.integer({ min: 1, max: 500_00 }),
  hundredths: fc.integer({ min: 1, max: 150 }),
  minutes: fc.integer({ min: 1, max: 120 }),
  sign: fc.constantFrom(-1, 1),
  isExact: fc.boolean(),
  method: fc.constantFrom('cash', 'bank_transfer', 'eftpos'),
});
