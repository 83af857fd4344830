import { createImportRoute } from './createImportRoute.js';
import { customerImporter } from './customers/customerImporter.js';
import { priceImporter } from './prices/priceImporter.js';

export const importFeature = {
  routes: [customerImporter, priceImporter].map(createImportRoute),
};
