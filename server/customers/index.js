import { customerRoutes } from './customerRoutes.js';

export const customerFeature = { routes: customerRoutes };
