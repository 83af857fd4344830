import { randomBytes, randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { Webhook } from 'standardwebhooks';
import { generateToken } from '../../server/auth/tokens.js';
import { createHttpCardProcessor } from '../../server/card/httpCardProcessor.js';
import { registerApiRoutes } from './apiRoutes.js';
import { registerHostedPage } from './hostedPage.js';
import { createLedger } from './ledger.js';

/** A signed `payment.updated` event, as `{ body, headers }`. */
function signEvent(paymentId, { secret, sentAt = new Date() }) {
  const eventId = randomUUID();
  const body = Buffer.from(
    JSON.stringify({ type: 'payment.updated', data: { id: paymentId } }),
  );
  const headers = {
    'content-type': 'application/json',
    'webhook-id': eventId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(eventId, sentAt, body),
  };
  return { body, headers };
}

/**
 * Starts a stand-in card processor over HTTPS on loopback. Its `adapter` is the
 * real adapter, connected to it. The caller sets these properties:
 *
 * - `webhookUrl`: where events go.
 * - `pageOrigin`: where hosted pages are served, by default at its own address.
 * - `faults`: any of the flags `isDown`, `losesResponses`, `paysDuringCancel`,
 *   `refusesRefunds` and `holdsEvents`, and the hook `beforeRequest()`. A held
 *   event goes to `heldEvents`, for `deliverEvent` to send in any order, any
 *   number of times or never.
 */
export async function startCardProcessor({
  certificate,
  clock,
  payments = [],
}) {
  const settings = {
    key: generateToken(),
    webhookSecret: `whsec_${randomBytes(24).toString('base64')}`,
  };
  const app = Fastify({ https: certificate, forceCloseConnections: true });

  const processor = {
    settings,
    payments,
    ledger: createLedger(payments, clock),
    faults: {},
    heldEvents: [],

    buildEvent: (paymentId, options) =>
      signEvent(paymentId, { secret: settings.webhookSecret, ...options }),

    /** Resolves to the status code of the response. */
    async deliverEvent(event) {
      const response = await fetch(processor.webhookUrl, {
        method: 'POST',
        ...event,
      });
      await response.arrayBuffer();
      return response.status;
    },

    /** What a customer does on the hosted page. */
    async submitCard(paymentId, cardNumber) {
      const payment = processor.ledger.chargeCard(paymentId, cardNumber);
      const event = processor.buildEvent(paymentId);
      if (processor.faults.holdsEvents) {
        processor.heldEvents.push(event);
      } else {
        await processor.deliverEvent(event);
      }
      return payment;
    },

    stop: () => app.close(),
  };

  await app.register(registerApiRoutes, { processor });
  await app.register(registerHostedPage, { processor });
  settings.url = await app.listen({ host: '127.0.0.1', port: 0 });

  processor.pageOrigin = settings.url;
  processor.adapter = createHttpCardProcessor(settings, {
    trustedCertificate: certificate.cert,
  });
  return processor;
}
