import { partRoutes } from './partRoutes.js';
import { priceItemRoutes } from './priceItemRoutes.js';

export const partFeature = { routes: [...priceItemRoutes, ...partRoutes] };
