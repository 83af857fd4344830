import { ADMINS } from '../expectations.js';

export const rows = [
  {
    route: 'GET /schedule',
    expected: { ...ADMINS, assignee: 200 },
    prepare: ({ assignee }) => ({
      query: { from: '2027-01-04', to: '2027-01-10', userId: assignee.id },
    }),
  },
];
