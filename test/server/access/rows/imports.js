import { buildCsvRequest } from '../../../support/importFixtures.js';
import { ADMINS } from '../expectations.js';

export const rows = [
  {
    route: 'POST /customers/import',
    expected: ADMINS,
    prepare: () =>
      buildCsvRequest(['Name,Phone', 'Bayview Motel,0491 570 156']),
  },
  {
    route: 'POST /price-items/import',
    expected: ADMINS,
    prepare: () => buildCsvRequest(['Description,Price', 'Imported washer,2']),
  },
];
