import { createTextSchema, dateSchema } from '@kelpie/rules/fields';
import {
  INVOICE_AGES,
  getDueDateRange,
} from '@kelpie/rules/reports/invoiceAge';
import { z } from 'zod';
import { getVisibleInvoice } from '../../billing/account/accountAccess.js';
import { invoiceParamsSchema } from '../../billing/invoices/invoiceRoutes.js';
import { getBusinessDate } from '../../business/businessDate.js';
import {
  buildPage,
  decodeCursor,
  pageQuerySchema,
} from '../../database/pagination.js';
import { queueReminderMail } from './reminderMail.js';
import { listUnpaidInvoices } from './unpaidQueries.js';

const unpaidQuerySchema = pageQuerySchema.extend({
  age: z.enum(Object.keys(INVOICE_AGES)).optional(),
});
const sortKeySchema = z.tuple([dateSchema, createTextSchema(30)]);

export const unpaidRoutes = [
  {
    method: 'GET',
    url: '/reports/unpaid-invoices',
    summary: 'List unpaid invoices, longest overdue first',
    access: 'admin',
    schema: { querystring: unpaidQuerySchema },
    async handler(context) {
      const { age, cursor } = context.query;
      const invoices = await listUnpaidInvoices(context.db, {
        dueDateRange: age
          ? getDueDateRange(age, await getBusinessDate(context))
          : {},
        after: cursor && decodeCursor(cursor, sortKeySchema),
      });
      return buildPage(invoices, ({ dueDate, number }) => [dueDate, number]);
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/invoices/:invoiceId/remind',
    summary: 'Email a payment reminder for an unpaid invoice',
    access: 'admin',
    requestsPerMinute: 120,
    schema: { params: invoiceParamsSchema },
    async handler(context) {
      const { ticket, invoice } = await getVisibleInvoice(context);
      return queueReminderMail(context, ticket, invoice);
    },
  },
];
