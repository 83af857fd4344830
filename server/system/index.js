import { sql } from 'kysely';
import { deleteExpiredIdempotencyKeys } from '../http/idempotency.js';
import { deleteExpiredLeases } from '../jobs/jobLeases.js';

export const systemFeature = {
  routes: [
    {
      method: 'GET',
      url: '/health',
      summary: 'Check that the database answers',
      access: 'public',
      requestsPerMinute: Infinity,
      async handler({ db }) {
        await sql`select 1`.execute(db);
        return { status: 'ok' };
      },
    },
    {
      method: 'GET',
      url: '/openapi.json',
      summary: 'Get this OpenAPI document',
      access: 'public',
      handler: ({ request }) => request.server.swagger(),
    },
  ],
  jobs: {
    delete_expired_idempotency_keys: deleteExpiredIdempotencyKeys,
    delete_expired_job_leases: deleteExpiredLeases,
  },
  cronItems: [
    { task: 'delete_expired_idempotency_keys', match: '0 16 * * *' },
    { task: 'delete_expired_job_leases', match: '0 16 * * *' },
  ],
};
