import {
  adjustInvoice,
  buildLine,
  createDraft,
  issueInvoice,
  recordCash,
  setUpBusiness,
} from '../../../support/billingFixtures.js';
import { ADMINS, TICKET_VIEWERS } from '../expectations.js';

const REASON = { reason: 'Wrong price' };

function prepareInvoice(body, createInvoice = issueInvoice) {
  return async ({ admin, ticket }) => {
    await setUpBusiness(admin);
    const invoice = await createInvoice(admin, ticket);
    return { params: { invoiceId: invoice.id }, body };
  };
}

function preparePayment(body) {
  return async ({ assignee, ticket }) => {
    const payment = await recordCash(assignee, ticket, 50_00);
    return { params: { paymentId: payment.id }, body };
  };
}

export const rows = [
  {
    route: 'POST /tickets/:id/invoices',
    expected: TICKET_VIEWERS,
    async prepare({ admin }) {
      await setUpBusiness(admin);
      return { body: { timeEntryIds: [], lines: [buildLine(68_00)] } };
    },
  },
  {
    route: 'POST /tickets/:id/invoices/:invoiceId/send',
    expected: TICKET_VIEWERS,
    prepare: prepareInvoice(undefined, createDraft),
  },
  {
    route: 'POST /tickets/:id/invoices/:invoiceId/email',
    expected: TICKET_VIEWERS,
    prepare: prepareInvoice(),
  },
  {
    route: 'POST /tickets/:id/invoices/:invoiceId/void',
    expected: TICKET_VIEWERS,
    prepare: prepareInvoice(REASON),
  },
  {
    route: 'GET /tickets/:id/invoices/:invoiceId/pdf',
    expected: TICKET_VIEWERS,
    prepare: prepareInvoice(),
  },
  {
    route: 'POST /tickets/:id/invoices/:invoiceId/adjustment-notes',
    expected: ADMINS,
    prepare: prepareInvoice({ ...REASON, subtotalCents: -10_00 }),
  },
  {
    route: 'GET /tickets/:id/adjustment-notes/:noteId/pdf',
    expected: TICKET_VIEWERS,
    async prepare({ admin, ticket }) {
      await setUpBusiness(admin);
      const invoice = await issueInvoice(admin, ticket);
      const note = await adjustInvoice(admin, invoice, -10_00);
      return { params: { noteId: note.id } };
    },
  },
  {
    route: 'POST /tickets/:id/payments',
    expected: TICKET_VIEWERS,
    prepare: () => ({
      body: { method: 'cash', amountCents: 220_00, receivedCents: 250_00 },
    }),
  },
  {
    route: 'GET /payments/:id',
    expected: TICKET_VIEWERS,
    async prepare({ assignee, ticket }) {
      const payment = await recordCash(assignee, ticket, 50_00);
      return { params: { id: payment.id } };
    },
  },
  {
    route: 'POST /tickets/:id/payments/:paymentId/receipt',
    expected: TICKET_VIEWERS,
    prepare: preparePayment(),
  },
  {
    route: 'POST /tickets/:id/payments/:paymentId/reverse',
    expected: TICKET_VIEWERS,
    prepare: preparePayment(REASON),
  },
  {
    route: 'POST /tickets/:id/payments/:paymentId/refunds',
    expected: ADMINS,
    prepare: preparePayment({ ...REASON, amountCents: 10_00 }),
  },
];
