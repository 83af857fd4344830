import { adjustmentNoteSchema } from '@kelpie/rules/billing/billingSchemas';
import { idParamsSchema, idSchema } from '@kelpie/rules/fields';
import {
  getRecord,
  getVisibleAccount,
  getVisibleInvoice,
} from '../account/accountAccess.js';
import { invoiceParamsSchema } from '../invoices/invoiceRoutes.js';
import { sendPdf } from '../pdf/sendPdf.js';
import { renderAdjustmentPdf } from './adjustmentDocuments.js';
import { issueAdjustmentNote } from './issueAdjustmentNote.js';

export const adjustmentRoutes = [
  {
    method: 'POST',
    url: '/tickets/:id/invoices/:invoiceId/adjustment-notes',
    summary: 'Change the price of an issued invoice',
    access: 'admin',
    requestsPerMinute: 120,
    schema: { params: invoiceParamsSchema, body: adjustmentNoteSchema },
    async handler(context) {
      const { ticket, invoice } = await getVisibleInvoice(context);
      return issueAdjustmentNote(context, ticket, invoice, context.body);
    },
  },
  {
    method: 'GET',
    url: '/tickets/:id/adjustment-notes/:noteId/pdf',
    summary: 'Download an adjustment note',
    access: 'user',
    requestsPerMinute: 120,
    schema: { params: idParamsSchema.extend({ noteId: idSchema }) },
    async handler(context) {
      const { params, reply } = context;
      const ticket = await getVisibleAccount(context, params.id);
      const note = getRecord(
        ticket.adjustmentNotes,
        params.noteId,
        'adjustment note',
      );
      const invoice = getRecord(ticket.invoices, note.invoiceId, 'invoice');

      return sendPdf(reply, await renderAdjustmentPdf(invoice, note));
    },
  },
];
