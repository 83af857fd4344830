import {
  draftInvoiceSchema,
  reasonSchema,
} from '@kelpie/rules/billing/billingSchemas';
import { idParamsSchema, idSchema } from '@kelpie/rules/fields';
import { getBusiness } from '../../business/businessQueries.js';
import { addPayUrl } from '../../card/payLinks.js';
import {
  getVisibleAccount,
  getVisibleInvoice,
} from '../account/accountAccess.js';
import { sendPdf } from '../pdf/sendPdf.js';
import { queueInvoiceMail } from './invoiceMail.js';
import { renderInvoicePdf } from './invoicePdf.js';
import { saveDraftInvoice } from './saveDraftInvoice.js';
import { buildIssueFields, sendInvoice } from './sendInvoice.js';
import { voidInvoice } from './voidInvoice.js';

export const invoiceParamsSchema = idParamsSchema.extend({
  invoiceId: idSchema,
});

export const invoiceRoutes = [
  {
    method: 'POST',
    url: '/tickets/:id/invoices',
    summary: 'Create a draft invoice, or replace the draft with the same id',
    access: 'user',
    schema: { params: idParamsSchema, body: draftInvoiceSchema },
    async handler(context) {
      const ticket = await getVisibleAccount(context, context.params.id);
      return saveDraftInvoice(context, ticket, context.body);
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/invoices/:invoiceId/send',
    summary: 'Issue a draft invoice and email it',
    access: 'user',
    requestsPerMinute: 300,
    schema: { params: invoiceParamsSchema },
    async handler(context) {
      const { ticket, invoice } = await getVisibleInvoice(context);
      return sendInvoice(context, ticket, invoice);
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/invoices/:invoiceId/email',
    summary: 'Email an issued invoice again, with its current balance',
    access: 'user',
    requestsPerMinute: 120,
    schema: { params: invoiceParamsSchema },
    async handler(context) {
      const { ticket, invoice } = await getVisibleInvoice(context);
      return queueInvoiceMail(context, ticket, invoice);
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/invoices/:invoiceId/void',
    summary: 'Void an unpaid invoice and release its time, parts and quote',
    access: 'user',
    schema: { params: invoiceParamsSchema, body: reasonSchema },
    async handler(context) {
      const { ticket, invoice } = await getVisibleInvoice(context);
      return voidInvoice(context, ticket, invoice, context.body.reason);
    },
  },
  {
    method: 'GET',
    url: '/tickets/:id/invoices/:invoiceId/pdf',
    summary: 'Download an invoice, or the preview of a draft',
    access: 'user',
    requestsPerMinute: 120,
    schema: { params: invoiceParamsSchema },
    async handler(context) {
      const { db, now, reply } = context;
      const { ticket, invoice } = await getVisibleInvoice(context);
      const previewFields =
        invoice.status === 'draft' &&
        buildIssueFields(await getBusiness(db), ticket, now);
      const linkedInvoice = await addPayUrl(context, invoice);

      return sendPdf(
        reply,
        await renderInvoicePdf({ ...linkedInvoice, ...previewFields }),
      );
    },
  },
];
