import { startCardProcessor } from '../../dev/cardProcessor/startCardProcessor.js';
import { generateCertificate } from '../../dev/certificate.js';
import { createTestClock } from './testClock.js';
import { startTestServer } from './testServer.js';

/** `startTestServer`, connected to the stand-in card processor, which is its `processor`. */
export async function startServerWithProcessor(options) {
  const clock = createTestClock();
  const processor = await startCardProcessor({
    certificate: await generateCertificate(),
    clock,
  });
  const server = await startTestServer({
    ...options,
    clock,
    cardProcessor: processor.adapter,
  });
  processor.webhookUrl = `${server.url}/webhooks/card`;

  return {
    ...server,
    processor,
    async close() {
      await server.close();
      await processor.stop();
    },
  };
}

export function openCardPayment(user, invoice) {
  return user.post(`/tickets/${invoice.ticketId}/payments`, {
    method: 'card',
    invoiceId: invoice.id,
  });
}

export function findPayNowUrl(mail) {
  return /href="([^"]+)"[^>]*>Pay now</.exec(mail.html)?.[1];
}
