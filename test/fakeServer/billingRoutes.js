import { settleAccount } from '@kelpie/rules/billing/account';
import {
  draftInvoiceSchema,
  paymentSchema,
} from '@kelpie/rules/billing/billingSchemas';
import {
  assertValidLines,
  buildTimeLine,
  calculateTotals,
  priceLine,
} from '@kelpie/rules/billing/lineItems';
import { addDays, toLocalDate } from '@kelpie/rules/dates/businessTime';
import { getStatusAfterSettlement } from '@kelpie/rules/tickets/ticketStatus';
import pick from 'lodash/pick.js';
import { getNow } from './FakeDatabase.js';

const findById = (records, recordId) =>
  records.find(({ id }) => id === recordId);

function settleTicket(db, ticket) {
  const { invoices, allocations } = settleAccount(ticket);
  const status = getStatusAfterSettlement(ticket.status, invoices);
  db.updateTicket(ticket, { invoices, allocations, status });
}

function issueInvoice(db, ticket, invoice) {
  const issueDate = toLocalDate(getNow(), db.business.timeZone);
  const issuedCount = db.tickets
    .flatMap(({ invoices }) => invoices)
    .filter(({ number }) => number).length;

  Object.assign(invoice, {
    status: 'sent',
    number: `INV-${issueDate.slice(0, 4)}-${String(issuedCount + 1).padStart(4, '0')}`,
    sentAt: getNow(),
    issueDate,
    dueDate: addDays(issueDate, db.business.paymentTermsDays),
    buyer: pick(ticket.customer, ['name', 'email']),
  });
  for (const line of invoice.lines.filter(({ timeEntryId }) => timeEntryId)) {
    findById(ticket.timeEntries, line.timeEntryId).invoiceId = invoice.id;
  }
}

export const billingRoutes = {
  'POST /tickets/:ticketId/invoices': {
    schema: draftInvoiceSchema,
    handler({ db, user, ticketId, input }) {
      const ticket = db.getVisibleTicket(user, ticketId);
      const lines = [
        ...input.timeEntryIds.map(entryId =>
          buildTimeLine(findById(ticket.timeEntries, entryId), db.business),
        ),
        ...input.lines.map(priceLine),
      ];
      assertValidLines(lines);
      return db.insertRecord(ticket, 'invoices', {
        ...pick(input, 'id'),
        ...calculateTotals(lines),
        lines,
        status: 'draft',
        number: null,
        sentAt: null,
      });
    },
  },

  'POST /tickets/:ticketId/invoices/:invoiceId/send': {
    handler({ db, user, ticketId, invoiceId }) {
      const ticket = db.getVisibleTicket(user, ticketId);
      const invoice = findById(ticket.invoices, invoiceId);
      if (invoice.status === 'draft') {
        issueInvoice(db, ticket, invoice);
        settleTicket(db, ticket);
      }
      return findById(ticket.invoices, invoiceId);
    },
  },

  'POST /tickets/:ticketId/payments': {
    schema: paymentSchema.refine(
      payment => payment.method === 'cash',
      'The fake server takes only method "cash"',
    ),
    handler({ db, user, ticketId, input: { emailReceipt, ...fields } }) {
      const ticket = db.getVisibleTicket(user, ticketId);
      const payment = db.insertRecord(ticket, 'payments', {
        ...fields,
        status: 'succeeded',
        changeCents: fields.receivedCents - fields.amountCents,
        recordedBy: user.id,
      });
      settleTicket(db, ticket);
      return payment;
    },
  },

  'GET /card-processor': { handler: () => ({ isConfigured: false }) },

  'GET /payments/:paymentId': {
    handler: ({ db, user, paymentId }) =>
      findById(
        db.listVisibleTickets(user).flatMap(ticket => ticket.payments),
        paymentId,
      ),
  },
};
