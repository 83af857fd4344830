import { buildLine, setUpBusiness } from '../../../support/billingFixtures.js';
import {
  createAcceptedQuote,
  getQuoteToken,
  sendQuote,
} from '../../../support/quoteFixtures.js';
import { EVERYONE, TICKET_VIEWERS } from '../expectations.js';

const ANSWER = { status: 'accepted', comment: 'Go ahead' };
const EVERYONE_REDIRECTED = Object.fromEntries(
  Object.keys(EVERYONE).map(caller => [caller, 303]),
);

function prepareQuote(body, createQuote = sendQuote) {
  return async ({ admin, ticket }) => {
    await setUpBusiness(admin);
    const quote = await createQuote(admin, ticket);
    const token = await getQuoteToken(admin, quote);
    return { params: { quoteId: quote.id, token }, body };
  };
}

export const rows = [
  {
    route: 'POST /tickets/:id/quotes',
    expected: TICKET_VIEWERS,
    async prepare({ admin }) {
      await setUpBusiness(admin);
      return { body: { lines: [buildLine(900_00)], expiryDate: '2099-01-01' } };
    },
  },
  {
    route: 'POST /tickets/:id/quotes/:quoteId/email',
    expected: TICKET_VIEWERS,
    prepare: prepareQuote(),
  },
  {
    route: 'POST /tickets/:id/quotes/:quoteId/answer',
    expected: TICKET_VIEWERS,
    prepare: prepareQuote(ANSWER),
  },
  {
    route: 'POST /tickets/:id/quotes/:quoteId/withdraw',
    expected: TICKET_VIEWERS,
    prepare: prepareQuote(),
  },
  {
    route: 'POST /tickets/:id/quotes/:quoteId/invoice',
    expected: TICKET_VIEWERS,
    prepare: prepareQuote({ extraIds: [] }, createAcceptedQuote),
  },
  {
    route: 'GET /tickets/:id/quotes/:quoteId/pdf',
    expected: TICKET_VIEWERS,
    prepare: prepareQuote(),
  },
  { route: 'GET /quote/:token', expected: EVERYONE, prepare: prepareQuote() },
  {
    route: 'POST /quote/:token',
    expected: EVERYONE_REDIRECTED,
    prepare: prepareQuote(ANSWER),
  },
  {
    route: 'GET /quote/:token/pdf',
    expected: EVERYONE,
    prepare: prepareQuote(),
  },
];
