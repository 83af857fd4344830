import { PAGE_PATH } from './hostedPage.js';
import { TEST_CARDS } from './ledger.js';

// Real hosted pages have URLs too long for a readable QR code.
const PAGE_QUERY = `?session=${'0'.repeat(400)}`;

/** A Fastify plugin with the processor's side of the contract in server/card/httpCardProcessor.js. */
export async function registerApiRoutes(app, { processor }) {
  const { ledger, settings } = processor;

  function serializePayment(payment) {
    const { id, reference, status, amountCents, currency, declined } = payment;
    const url = `${processor.pageOrigin}${PAGE_PATH}/${id}${PAGE_QUERY}`;
    return { id, reference, url, status, amountCents, currency, declined };
  }

  app.addHook('onRequest', async (request, reply) => {
    await processor.faults.beforeRequest?.();
    if (processor.faults.isDown) {
      return reply.code(503).send({ message: 'The processor is down' });
    }
    if (request.headers.authorization !== `Bearer ${settings.key}`) {
      return reply.code(401).send({ message: 'The key is wrong' });
    }
  });

  app.addHook('onSend', async request => {
    if (processor.faults.losesResponses) {
      request.socket.destroy();
    }
  });

  app.post('/payments', async ({ body, headers }) =>
    serializePayment(ledger.createPayment(body, headers['idempotency-key'])),
  );

  app.get('/payments/:id', async ({ params }) =>
    serializePayment(ledger.getPayment(params.id)),
  );

  app.post('/payments/:id/cancel', async ({ params }) => {
    if (processor.faults.paysDuringCancel) {
      ledger.chargeCard(params.id, TEST_CARDS.approved);
    }
    return serializePayment(ledger.cancelPayment(params.id));
  });

  app.post('/payments/:id/refunds', async (request, reply) => {
    if (processor.faults.refusesRefunds) {
      return reply.code(422).send({ message: 'The card has been closed' });
    }
    const { id } = ledger.refundPayment(
      request.params.id,
      request.body.amountCents,
      request.headers['idempotency-key'],
    );
    return { id, status: 'succeeded' };
  });
}
