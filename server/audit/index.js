import { AUDIT_CATEGORY_LABELS } from '@kelpie/rules/users/auditCategories';
import { z } from 'zod';
import {
  buildPage,
  decodeCursor,
  pageQuerySchema,
} from '../database/pagination.js';
import { listAuditEvents } from './auditQueries.js';

const auditQuerySchema = pageQuerySchema.extend({
  category: z.enum(Object.keys(AUDIT_CATEGORY_LABELS)).optional(),
});

export const auditFeature = {
  routes: [
    {
      method: 'GET',
      url: '/audit-events',
      summary:
        'List sign-ins, account changes, deletions and money corrections',
      access: 'admin',
      schema: { querystring: auditQuerySchema },
      async handler({ db, query: { category, cursor } }) {
        const beforeId = cursor && decodeCursor(cursor, z.int().positive());
        const events = await listAuditEvents(db, { category, beforeId });
        return buildPage(events, event => event.id);
      },
    },
  ],
};
