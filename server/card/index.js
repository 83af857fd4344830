import { cardRoutes } from './cardRoutes.js';
import { pageRoutes } from './pageRoutes.js';
import { reconcilePayment } from './reconcilePayment.js';
import { sendCardRefund } from './sendCardRefund.js';
import { sweepCardPayments } from './sweepCardPayments.js';

export const cardFeature = {
  routes: [...cardRoutes, ...pageRoutes],
  jobs: {
    reconcile_card_payment: reconcilePayment,
    send_card_refund: sendCardRefund,
    sweep_card_payments: sweepCardPayments,
  },
  cronItems: [{ task: 'sweep_card_payments', match: '* * * * *' }],
};
