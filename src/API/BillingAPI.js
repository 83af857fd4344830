import { defineWrite } from './serverApi';

const INVOICE_PATTERN = '/tickets/:ticketId/invoices/:invoiceId';
const PAYMENT_PATTERN = '/tickets/:ticketId/payments/:paymentId';

export const saveDraftInvoice = defineWrite(
  'POST',
  '/tickets/:ticketId/invoices',
);
export const sendDraftInvoice = defineWrite('POST', `${INVOICE_PATTERN}/send`);
export const emailInvoice = defineWrite('POST', `${INVOICE_PATTERN}/email`);
export const voidInvoice = defineWrite('POST', `${INVOICE_PATTERN}/void`);
export const adjustInvoice = defineWrite(
  'POST',
  `${INVOICE_PATTERN}/adjustment-notes`,
);
export const emailReceipt = defineWrite('POST', `${PAYMENT_PATTERN}/receipt`);
export const reversePayment = defineWrite('POST', `${PAYMENT_PATTERN}/reverse`);
export const refundPayment = defineWrite('POST', `${PAYMENT_PATTERN}/refunds`);

/** The PDF of a `record` under `/tickets/:id/<path>`, for openServerFile or shareServerFile. */
export function getPdfFile(path, record) {
  return {
    path: `/tickets/${record.ticketId}/${path}/${record.id}/pdf`,
    fileName: `${record.number ?? 'Preview'}.pdf`,
    mimeType: 'application/pdf',
  };
}
