import formBody from '@fastify/formbody';
import { formatCents } from '@kelpie/rules/billing/money';
import { renderPage } from '../../server/pages/pageLayout.js';
import { TEST_CARDS } from './ledger.js';

export const PAGE_PATH = '/test-checkout';

const DECLINED_HTML =
  '<p class="error" role="alert">Your card was declined. Try another card.</p>';

function buildFormContent({ amountCents, description, declined }) {
  return {
    heading: description,
    paragraphs: ['Use one of these test cards.'],
    details: [
      ['Pays', TEST_CARDS.approved],
      ['Declines', TEST_CARDS.declined],
    ],
    html: `<form method="post">
      <label>Card number<input name="cardNumber" inputmode="numeric" autocomplete="off" required></label>
      ${declined ? DECLINED_HTML : ''}
      <button>Pay ${formatCents(amountCents)}</button>
    </form>`,
    footnotes: ['No money moves here. Never enter a real card.'],
  };
}

function sendHostedPage(reply, payment) {
  if (payment.status === 'paid') {
    return reply.redirect(payment.returnUrl, 303);
  }
  const content =
    payment.status === 'pending'
      ? buildFormContent(payment)
      : { heading: 'This payment has closed' };
  return reply
    .type('text/html; charset=utf-8')
    .send(renderPage({ name: 'Test card processor' }, content));
}

/** A Fastify plugin with the page where a customer enters a test card. */
export async function registerHostedPage(app, { processor }) {
  await app.register(formBody);

  app.get(`${PAGE_PATH}/:id`, async ({ params }, reply) =>
    sendHostedPage(reply, processor.ledger.getPayment(params.id)),
  );

  app.post(`${PAGE_PATH}/:id`, async ({ params, body }, reply) =>
    sendHostedPage(
      reply,
      await processor.submitCard(params.id, body.cardNumber),
    ),
  );
}
