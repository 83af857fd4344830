import { sumCents } from '@kelpie/rules/billing/money';
import { generateToken } from '../../server/auth/tokens.js';

const MIN_AMOUNT_CENTS = 50;

export const TEST_CARDS = {
  approved: '4111 1111 1111 1111',
  declined: '4000 0000 0000 0002',
};

function createHttpError(statusCode, message) {
  return Object.assign(new Error(message), { statusCode });
}

function isApproved(cardNumber) {
  const getDigits = text => text.replace(/\D/g, '');
  return getDigits(cardNumber) === getDigits(TEST_CARDS.approved);
}

/** The stand-in processor's rules, over the list `payments`, which it changes in place. */
export function createLedger(payments, clock) {
  function getPayment(id) {
    const payment = payments.find(candidate => candidate.id === id);
    if (!payment) {
      throw createHttpError(404, `No payment has the id ${id}`);
    }
    if (payment.status === 'pending' && payment.expiresAt <= clock.now()) {
      payment.status = 'closed';
    }
    return payment;
  }

  function insertOnce(records, idempotencyKey, buildRecord) {
    if (!idempotencyKey) {
      throw createHttpError(400, 'Idempotency-Key is required');
    }
    const hasKey = record => record.idempotencyKey === idempotencyKey;
    if (!records.some(hasKey)) {
      records.push({ ...buildRecord(), id: generateToken(12), idempotencyKey });
    }
    return records.find(hasKey);
  }

  return {
    getPayment,

    createPayment: (fields, idempotencyKey) =>
      insertOnce(payments, idempotencyKey, () => {
        if (fields.amountCents < MIN_AMOUNT_CENTS) {
          throw createHttpError(422, 'amountCents is below the minimum');
        }
        return { ...fields, status: 'pending', declined: false, refunds: [] };
      }),

    /** A decline leaves the payment open for another card. */
    chargeCard(id, cardNumber) {
      const payment = getPayment(id);
      if (payment.status === 'pending') {
        payment.declined = !isApproved(cardNumber);
        payment.status = payment.declined ? 'pending' : 'paid';
      }
      return payment;
    },

    cancelPayment(id) {
      const payment = getPayment(id);
      if (payment.status === 'pending') {
        payment.status = 'closed';
      }
      return payment;
    },

    refundPayment(id, amountCents, idempotencyKey) {
      const payment = getPayment(id);
      return insertOnce(payment.refunds, idempotencyKey, () => {
        const paidCents = payment.status === 'paid' ? payment.amountCents : 0;
        if (amountCents > paidCents - sumCents(payment.refunds)) {
          throw createHttpError(422, 'amountCents exceeds what is refundable');
        }
        return { amountCents };
      });
    },
  };
}
