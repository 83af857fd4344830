import { expect } from '@jest/globals';
import { canSeeTicket, isInWorkingSet } from '@kelpie/rules/permissions';

/** Asserts that `phone` holds its whole working set, and only tickets as `admin` reads them now. */
export async function expectEqualToServer(phone, admin) {
  const { account, network, state } = phone;
  const rows = await network.server.db
    .selectFrom('tickets')
    .select(['id', 'status', 'assigneeId', 'deleted'])
    .execute();

  const expectedTickets = {};
  for (const row of rows) {
    const isCached = row.id in state.ticket && canSeeTicket(account, row);
    if (isCached || isInWorkingSet(account, row)) {
      expectedTickets[row.id] = await admin.get(`/tickets/${row.id}`);
    }
  }
  expect(state.ticket).toEqual(expectedTickets);
}
