import { buildLine } from '../../../support/billingFixtures.js';
import { addPart, buildPriceItem } from '../../../support/partFixtures.js';
import { ADMINS, SIGNED_IN, TICKET_VIEWERS } from '../expectations.js';

async function createItemParams(admin) {
  const { id } = await admin.post('/price-items', buildPriceItem());
  return { id };
}

export const rows = [
  { route: 'GET /price-items', expected: SIGNED_IN },
  {
    route: 'POST /price-items',
    expected: ADMINS,
    prepare: () => ({ body: buildPriceItem() }),
  },
  {
    route: 'PUT /price-items/:id',
    expected: ADMINS,
    prepare: async ({ admin }) => ({
      params: await createItemParams(admin),
      body: buildPriceItem(),
    }),
  },
  {
    route: 'DELETE /price-items/:id',
    expected: ADMINS,
    prepare: async ({ admin }) => ({ params: await createItemParams(admin) }),
  },
  {
    route: 'POST /tickets/:id/parts',
    expected: TICKET_VIEWERS,
    prepare: () => ({ body: buildLine(68_00) }),
  },
  {
    route: 'DELETE /tickets/:id/parts/:partId',
    expected: TICKET_VIEWERS,
    async prepare({ assignee, ticket }) {
      const part = await addPart(assignee, ticket);
      return { params: { partId: part.id } };
    },
  },
];
