import {
  paymentSchema,
  reasonSchema,
  refundSchema,
} from '@kelpie/rules/billing/billingSchemas';
import { idParamsSchema, idSchema } from '@kelpie/rules/fields';
import { canSeeTicket } from '@kelpie/rules/permissions';
import { openCardPayment } from '../../card/openCardPayment.js';
import { errors } from '../../errors.js';
import { getTicketForQueuedWork } from '../../tickets/ticketAccess.js';
import { findTicket } from '../../tickets/ticketQueries.js';
import { getVisiblePayment } from '../account/accountAccess.js';
import { refundPayment, reversePayment } from './paymentCorrections.js';
import { findPayment } from './paymentQueries.js';
import { queueReceiptMail } from './receiptMail.js';
import { recordPayment } from './recordPayment.js';

export const paymentParamsSchema = idParamsSchema.extend({
  paymentId: idSchema,
});

export const paymentRoutes = [
  {
    method: 'POST',
    url: '/tickets/:id/payments',
    summary: 'Record a payment, or open a card payment',
    access: 'user',
    managesTransaction: true,
    requestsPerMinute: 600,
    schema: { params: idParamsSchema, body: paymentSchema },
    handler(context) {
      const { params, body } = context;
      if (body.method === 'card') {
        return openCardPayment(context, params.id, body);
      }
      return context.runWrite(async writeContext => {
        const ticket = await getTicketForQueuedWork(writeContext, params.id);
        return recordPayment(writeContext, ticket.id, body);
      });
    },
  },
  {
    method: 'GET',
    url: '/payments/:id',
    summary: 'Read a payment',
    access: 'user',
    schema: { params: idParamsSchema },
    async handler({ db, user, params }) {
      const payment = await findPayment(db, params.id);
      if (
        !payment ||
        !canSeeTicket(user, await findTicket(db, payment.ticketId))
      ) {
        throw errors.notFound('payment');
      }
      return payment;
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/payments/:paymentId/receipt',
    summary: 'Email a receipt',
    access: 'user',
    requestsPerMinute: 120,
    schema: { params: paymentParamsSchema },
    async handler(context) {
      const { ticket, payment } = await getVisiblePayment(context);
      return queueReceiptMail(context, ticket, payment);
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/payments/:paymentId/reverse',
    summary: 'Reverse a mistyped payment',
    access: 'user',
    schema: { params: paymentParamsSchema, body: reasonSchema },
    async handler(context) {
      const { ticket, payment } = await getVisiblePayment(context);
      return reversePayment(context, ticket, payment, context.body.reason);
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/payments/:paymentId/refunds',
    summary: 'Refund money that pays no invoice',
    access: 'admin',
    schema: { params: paymentParamsSchema, body: refundSchema },
    async handler(context) {
      const { ticket, payment } = await getVisiblePayment(context);
      return refundPayment(context, ticket, payment, context.body);
    },
  },
];
