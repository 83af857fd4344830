import { definePagedRead, defineWrite } from './serverApi';

export const listTickets = definePagedRead('/tickets');
export const previewDeletion = defineWrite('POST', '/tickets/delete/preview');
export const deleteTickets = defineWrite('POST', '/tickets/delete');
export const restoreTickets = defineWrite('POST', '/tickets/restore');
export const closeAsDuplicate = defineWrite(
  'POST',
  '/tickets/:ticketId/close-as-duplicate',
);
