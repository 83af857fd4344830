import { Agent } from 'node:https';
import { SECOND_MS } from '@kelpie/rules/dates/duration';
import axios from 'axios';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { CardProcessorError } from './CardProcessorError.js';

// Shorter than the app's timeout, so that the app gets our explanation.
const TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RESPONSE_BYTES = 1024 * 1024;
const REFUSAL_STATUS_CODES = [400, 402, 404, 422];

const processorIdSchema = z.string().regex(/^[!-~]{1,255}$/);

const hostedPaymentSchema = z.object({
  id: processorIdSchema,
  reference: z.string(),
  url: z.url({ protocol: /^https?$/, normalize: true }),
  status: z.enum(['pending', 'paid', 'closed']),
  amountCents: z.int(),
  currency: z.string().toUpperCase(),
  declined: z.boolean().default(false),
});

const refundSchema = z.object({
  id: processorIdSchema,
  status: z.enum(['pending', 'succeeded', 'failed']),
});

const paymentEventSchema = z.object({
  type: z.literal('payment.updated'),
  data: z.object({ id: processorIdSchema }),
});

function getPaymentPath(id) {
  return `/payments/${encodeURIComponent(id)}`;
}

/**
 * The CardProcessor interface, over Kelpie's own JSON contract.
 *
 * - `create(fields, idempotencyKey)`, `get(id)` and `cancel(id)` resolve to a
 *   hosted payment, and `refund(id, amountCents, idempotencyKey)` to a refund, in
 *   the shapes of the schemas above. They reject with a CardProcessorError.
 *   A repeated `idempotencyKey` acts once and gives the record's current state.
 * - `verifyWebhook(rawBody, headers)` returns null for a forged or stale event,
 *   and otherwise `{ processorRef }`: the id of the payment it names, if any.
 */
export function createHttpCardProcessor(
  { url, key, webhookSecret },
  { trustedCertificate } = {},
) {
  const webhook = new Webhook(webhookSecret);
  const client = axios.create({
    baseURL: url,
    headers: { Authorization: `Bearer ${key}` },
    httpsAgent: new Agent({ ca: trustedCertificate }),
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
    proxy: false,
  });

  async function sendRequest(schema, { idempotencyKey, ...config }) {
    try {
      const response = await client.request({
        ...config,
        headers: { 'Idempotency-Key': idempotencyKey },
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return schema.parse(response.data);
    } catch (error) {
      const cause = axios.isCancel(error) ? 'timed out' : error.message;
      throw new CardProcessorError(`${config.method} ${config.url}: ${cause}`, {
        isRefusal: REFUSAL_STATUS_CODES.includes(error.response?.status),
      });
    }
  }

  return {
    create: (fields, idempotencyKey) =>
      sendRequest(hostedPaymentSchema, {
        method: 'POST',
        url: '/payments',
        data: fields,
        idempotencyKey,
      }),

    get: id =>
      sendRequest(hostedPaymentSchema, {
        method: 'GET',
        url: getPaymentPath(id),
      }),

    cancel: id =>
      sendRequest(hostedPaymentSchema, {
        method: 'POST',
        url: `${getPaymentPath(id)}/cancel`,
        data: {},
      }),

    refund: (id, amountCents, idempotencyKey) =>
      sendRequest(refundSchema, {
        method: 'POST',
        url: `${getPaymentPath(id)}/refunds`,
        data: { amountCents },
        idempotencyKey,
      }),

    verifyWebhook(rawBody, headers) {
      try {
        const event = webhook.verify(rawBody, headers);
        const { data: paymentEvent } = paymentEventSchema.safeParse(event);
        return { processorRef: paymentEvent?.data.id };
      } catch {
        return null;
      }
    },
  };
}
