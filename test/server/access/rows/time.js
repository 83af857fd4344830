import { buildTimeEntry, logTime } from '../../../support/timeFixtures.js';
import { SIGNED_IN, TICKET_VIEWERS } from '../expectations.js';

const CORRECTION = { description: 'Replace element' };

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
];
