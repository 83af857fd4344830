import { cashRoutes } from './cash/cashRoutes.js';
import { getMoneySummary } from './moneySummary.js';
import { uninvoicedRoute } from './uninvoiced/uninvoicedRoute.js';
import { unpaidRoutes } from './unpaid/unpaidRoutes.js';

const summaryRoute = {
  method: 'GET',
  url: '/reports/summary',
  summary: 'Get what is owed, not invoiced, taken each week and held as cash',
  access: 'admin',
  handler: getMoneySummary,
};

export const reportFeature = {
  routes: [summaryRoute, uninvoicedRoute, ...unpaidRoutes, ...cashRoutes],
};
