import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canSeeTicket, isInWorkingSet } from '@kelpie/rules/permissions';
import { diffTicketRevisions } from '@kelpie/rules/sync/sync';
import { computeSyncDigest } from '@kelpie/rules/sync/syncDigest';
import { fc } from '../support/property.js';
import {
  createTicketsArbitrary,
  userArbitrary,
} from '../support/ticketArbitraries.js';

const MAX_TICKET_COUNT = 300;

/** The server's tickets, and what a phone holds of each: nothing, the same or an older version. */
const scenarioArbitrary = fc
  .tuple(
    userArbitrary,
    createTicketsArbitrary(MAX_TICKET_COUNT),
    fc.infiniteStream(fc.constantFrom('absent', 'current', 'stale')),
  )
  .map(([user, tickets, holdings]) => ({
    user,
    tickets,
    heldTickets: tickets.flatMap(
      ticket =>
        ({
          absent: [],
          current: [ticket],
          stale: [
            {
              ...ticket,
              revision: '0',
              status: 'open',
              assigneeId: null,
              deleted: false,
            },
          ],
        })[holdings.next().value],
    ),
  }));

/** Pulls pages until there are no more, and returns the tickets that the phone then holds, by id. */
function pullAllPages({ user, tickets, heldTickets }) {
  const held = new Map(heldTickets.map(ticket => [ticket.id, ticket]));
  let diff;
  do {
    const revisions = { known: {}, cached: {} };
    for (const ticket of held.values()) {
      revisions[isInWorkingSet(user, ticket) ? 'known' : 'cached'][ticket.id] =
        ticket.revision;
    }
    const rows = tickets.filter(
      ticket => isInWorkingSet(user, ticket) || held.has(ticket.id),
    );
    diff = diffTicketRevisions(user, rows, revisions);
    diff.removedIds.forEach(id => held.delete(id));
    diff.staleIds.forEach(id =>
      held.set(
        id,
        rows.find(row => row.id === id),
      ),
    );
  } while (diff.hasMore);
  return held;
}

test('a sync ends with the current working set and the held tickets that are still visible', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const { user, tickets, heldTickets } = scenario;
      const heldIds = new Set(heldTickets.map(({ id }) => id));
      const expected = tickets.filter(
        ticket =>
          isInWorkingSet(user, ticket) ||
          (heldIds.has(ticket.id) && canSeeTicket(user, ticket)),
      );

      assert.deepEqual(
        pullAllPages(scenario),
        new Map(expected.map(ticket => [ticket.id, ticket])),
      );
    }),
    { numRuns: 30 },
  );
});

const revisionsArbitrary = fc.array(fc.noBias(fc.uuid({ version: 4 })), {
  minLength: 2,
});

test('the digest ignores order', () => {
  fc.assert(
    fc.property(
      revisionsArbitrary,
      revisions =>
        computeSyncDigest(revisions) ===
        computeSyncDigest(revisions.toReversed()),
    ),
  );
});

test('the digest changes when one revision does', () => {
  fc.assert(
    fc.property(
      revisionsArbitrary,
      ([previous, next, ...others]) =>
        computeSyncDigest([previous, ...others]) !==
        computeSyncDigest([next, ...others]),
    ),
  );
});
