import { findLinkedInvoice } from '../../../../server/card/cardQueries.js';
import {
  issueInvoice,
  setUpBusiness,
} from '../../../support/billingFixtures.js';
import { openCardPayment } from '../../../support/cardFixtures.js';
import { EVERYONE, SIGNED_IN, TICKET_VIEWERS } from '../expectations.js';

const EVERYONE_REDIRECTED = Object.fromEntries(
  Object.keys(EVERYONE).map(role => [role, 303]),
);

async function createInvoice({ admin, ticket }) {
  await setUpBusiness(admin);
  return issueInvoice(admin, ticket);
}

async function createPayment(actors) {
  return openCardPayment(actors.admin, await createInvoice(actors));
}

async function preparePaymentLink(actors) {
  const { payUrl } = await createPayment(actors);
  return { params: { token: payUrl.split('/').pop() } };
}

async function prepareInvoiceLink(actors) {
  const { id } = await createInvoice(actors);
  const { payToken } = await findLinkedInvoice(actors.server.db, { id });
  return { params: { token: payToken } };
}

export const rows = [
  { route: 'GET /card-processor', expected: SIGNED_IN },
  {
    route: 'POST /tickets/:id/payments/:paymentId/cancel',
    expected: TICKET_VIEWERS,
    async prepare(actors) {
      const payment = await createPayment(actors);
      return { params: { paymentId: payment.id } };
    },
  },
  {
    route: 'POST /webhooks/card',
    expected: EVERYONE,
    prepare: ({ server }) => server.processor.buildEvent('unknown-payment'),
  },
  {
    route: 'GET /pay/:token',
    expected: EVERYONE_REDIRECTED,
    prepare: preparePaymentLink,
  },
  {
    route: 'GET /pay/:token/result',
    expected: EVERYONE,
    prepare: preparePaymentLink,
  },
  {
    route: 'GET /pay/invoice/:token',
    expected: EVERYONE,
    prepare: prepareInvoiceLink,
  },
  {
    route: 'POST /pay/invoice/:token',
    expected: EVERYONE_REDIRECTED,
    prepare: prepareInvoiceLink,
  },
];
