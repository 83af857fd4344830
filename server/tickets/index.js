import { ticketRoutes } from './ticketRoutes.js';

export const ticketFeature = { routes: ticketRoutes };
