import { defineRead, defineWrite } from './serverApi';

export const getCardProcessor = defineRead('/card-processor');
export const getPayment = defineRead('/payments/:paymentId');
export const createPayment = defineWrite('POST', '/tickets/:ticketId/payments');
export const cancelPayment = defineWrite(
  'POST',
  '/tickets/:ticketId/payments/:paymentId/cancel',
);
