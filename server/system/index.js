import { sql } from 'kysely';
import { deleteExpiredIdempotencyKeys } from '../http/idempotency.js';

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
  jobs: { delete_expired_idempotency_keys: deleteExpiredIdempotencyKeys },
  cronItems: [{ task: 'delete_expired_idempotency_keys', match: '0 16 * * *' }],
};
