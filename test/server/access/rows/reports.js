import {
  issueInvoice,
  recordCash,
  setUpBusiness,
} from '../../../support/billingFixtures.js';
import { getCashHolder, handInCash } from '../../../support/reportFixtures.js';
import { ADMINS } from '../expectations.js';

const RANGE = { from: '2027-01-01', to: '2027-03-31' };
const EXPORT_OPTIONS = { ...RANGE, accountCode: '200' };
const EXPORT_PARAMS = { type: 'xero-invoices' };

export const rows = [
  { route: 'GET /reports/summary', expected: ADMINS },
  { route: 'GET /reports/uninvoiced-work', expected: ADMINS },
  { route: 'GET /reports/unpaid-invoices', expected: ADMINS },
  {
    route: 'POST /tickets/:id/invoices/:invoiceId/remind',
    expected: ADMINS,
    async prepare({ admin, ticket }) {
      await setUpBusiness(admin);
      const { id } = await issueInvoice(admin, ticket);
      return { params: { invoiceId: id } };
    },
  },
  {
    route: 'GET /users/:id/cash-entries',
    expected: ADMINS,
    prepare: ({ assignee }) => ({ params: { id: assignee.id } }),
  },
  {
    route: 'POST /users/:id/cash-hand-ins',
    expected: ADMINS,
    async prepare({ admin, assignee, ticket }) {
      await recordCash(assignee, ticket, 50_00);
      const { id, lastEntryId } = await getCashHolder(admin, assignee);
      return { params: { id }, body: { amountCents: 50_00, lastEntryId } };
    },
  },
  {
    route: 'POST /users/:id/cash-hand-ins/:entryId/undo',
    expected: ADMINS,
    async prepare({ admin, assignee, ticket }) {
      await recordCash(assignee, ticket, 50_00);
      const handIn = await handInCash(admin, assignee, 50_00);
      return { params: { id: assignee.id, entryId: handIn.id } };
    },
  },
  {
    route: 'GET /exports/totals',
    expected: ADMINS,
    prepare: () => ({ query: RANGE }),
  },
  {
    route: 'GET /exports/:type/csv',
    expected: ADMINS,
    prepare: () => ({ params: EXPORT_PARAMS, query: EXPORT_OPTIONS }),
  },
  {
    route: 'POST /exports/:type/email',
    expected: ADMINS,
    prepare: () => ({ params: EXPORT_PARAMS, body: EXPORT_OPTIONS }),
  },
];
