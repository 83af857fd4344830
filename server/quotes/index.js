import { quotePageRoutes } from './quotePageRoutes.js';
import { quoteRoutes } from './quoteRoutes.js';

export const quoteFeature = { routes: [...quoteRoutes, ...quotePageRoutes] };
