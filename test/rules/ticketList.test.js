import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeTicketLists } from '@kelpie/rules/tickets/ticketList';
import { compareTickets } from '@kelpie/rules/tickets/ticketPriority';
import { fc } from '../support/property.js';
import {
  createTicketsArbitrary,
  ticketArbitrary,
} from '../support/ticketArbitraries.js';

const isListed = ticket => ticket.status !== 'closed';

test('held tickets add no repeats or gaps to the pages loaded so far', () => {
  fc.assert(
    fc.property(
      createTicketsArbitrary(20),
      fc.integer({ min: 1, max: 20 }),
      (tickets, cardCount) => {
        const listedTickets = tickets.filter(isListed).sort(compareTickets);
        const cards = listedTickets.slice(0, cardCount);

        const merged = mergeTicketLists({
          heldTickets: tickets.filter(ticket => ticket.assigneeId === null),
          isListed,
          cards,
          hasMore: listedTickets.length > cardCount,
        });

        assert.deepEqual(merged, cards);
      },
    ),
  );
});

test('an unsent edit that takes a ticket off the list hides its card', () => {
  fc.assert(
    fc.property(ticketArbitrary, card => {
      const heldTickets = [{ ...card, status: 'closed' }];
      assert.deepEqual(
        mergeTicketLists({
          heldTickets,
          isListed,
          cards: [card],
          hasMore: false,
        }),
        [],
      );
    }),
  );
});
