import { definePagedRead, defineRead, defineWrite } from './serverApi';

const HAND_INS_PATTERN = '/users/:userId/cash-hand-ins';

export const getMoneySummary = defineRead('/reports/summary');
export const listUninvoicedWork = definePagedRead('/reports/uninvoiced-work');
export const listUnpaidInvoices = definePagedRead('/reports/unpaid-invoices');
export const sendReminder = defineWrite(
  'POST',
  '/tickets/:ticketId/invoices/:invoiceId/remind',
);
export const listCashEntries = definePagedRead('/users/:userId/cash-entries');
export const recordHandIn = defineWrite('POST', HAND_INS_PATTERN);
export const undoHandIn = defineWrite(
  'POST',
  `${HAND_INS_PATTERN}/:entryId/undo`,
);
