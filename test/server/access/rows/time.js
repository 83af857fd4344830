import { buildTimeEntry, logTime } from '../../../support/timeFixtures.js';
import { ADMINS, SIGNED_IN, TICKET_VIEWERS } from '../expectations.js';

const CORRECTION = { description: 'Replace element' };
const WEEK_OF = '2026-06-01';

const prepareNewEntry = () => ({ body: buildTimeEntry() });

async function createEntryId({ assignee, ticket }) {
  const entry = await logTime(assignee, ticket);
  return entry.id;
}

export const rows = [
  {
    route: 'POST /tickets/:id/time-entries',
    expected: TICKET_VIEWERS,
    prepare: prepareNewEntry,
  },
  {
    route: 'PATCH /tickets/:id/time-entries/:entryId',
    expected: TICKET_VIEWERS,
    prepare: async actors => ({
      params: { entryId: await createEntryId(actors) },
      body: CORRECTION,
    }),
  },
  {
    route: 'POST /time-entries',
    expected: SIGNED_IN,
    prepare: prepareNewEntry,
  },
  {
    route: 'PATCH /time-entries/:id',
    expected: TICKET_VIEWERS,
    prepare: async actors => ({
      params: { id: await createEntryId(actors) },
      body: CORRECTION,
    }),
  },
  {
    route: 'DELETE /time-entries/:id',
    expected: TICKET_VIEWERS,
    prepare: async actors => ({ params: { id: await createEntryId(actors) } }),
  },
  {
    route: 'GET /timesheets',
    expected: { ...ADMINS, assignee: 200 },
    prepare: ({ assignee }) => ({
      query: { weekOf: WEEK_OF, userId: assignee.id },
    }),
  },
  {
    route: 'GET /timesheets/team',
    expected: ADMINS,
    prepare: () => ({ query: { weekOf: WEEK_OF } }),
  },
  {
    route: 'GET /timesheets/export',
    expected: ADMINS,
    prepare: () => ({ query: { weekOf: WEEK_OF } }),
  },
  {
    route: 'POST /timesheets/approve',
    expected: ADMINS,
    async prepare({ server }) {
      const user = await server.createUser();
      return {
        body: {
          weekOf: WEEK_OF,
          timesheets: [{ userId: user.id, totalMinutes: 0 }],
        },
      };
    },
  },
  {
    route: 'POST /timesheets/reopen',
    expected: ADMINS,
    prepare: ({ assignee }) => ({
      body: { weekOf: WEEK_OF, userId: assignee.id },
    }),
  },
];
