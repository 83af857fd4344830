import { adjustmentRoutes } from './adjustments/adjustmentRoutes.js';
import { deleteAbandonedDrafts } from './invoices/invoiceQueries.js';
import { invoiceRoutes } from './invoices/invoiceRoutes.js';
import { paymentRoutes } from './payments/paymentRoutes.js';

export const billingFeature = {
  routes: [...invoiceRoutes, ...adjustmentRoutes, ...paymentRoutes],
  jobs: { delete_abandoned_draft_invoices: deleteAbandonedDrafts },
  cronItems: [
    { task: 'delete_abandoned_draft_invoices', match: '20 16 * * *' },
  ],
};
