import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RuleError } from '@kelpie/rules/RuleError';
import { getTicketChanges } from '@kelpie/rules/tickets/ticketEdit';
import { getStatusOptions } from '@kelpie/rules/tickets/ticketStatus';
import { fc } from '../support/property.js';
import {
  assigneeIdArbitrary,
  instantArbitrary,
  statusArbitrary,
  ticketArbitrary,
  userArbitrary,
} from '../support/ticketArbitraries.js';

const ADMIN = { id: 'admin', role: 'admin' };

const editArbitrary = fc.record(
  {
    status: statusArbitrary,
    assigneeId: assigneeIdArbitrary,
    scheduledStart: fc.option(instantArbitrary),
    scheduledEnd: fc.option(instantArbitrary),
  },
  { requiredKeys: [] },
);

/** The edited ticket, or null when a rule refuses the edit. */
function applyEdit(user, ticket, edit) {
  try {
    return {
      ...ticket,
      ...getTicketChanges(user, ticket, { fromStatus: ticket.status, ...edit }),
    };
  } catch (error) {
    assert.ok(error instanceof RuleError, error);
    return null;
  }
}

function assertForAcceptedEdits(assertResult) {
  fc.assert(
    fc.property(
      userArbitrary,
      ticketArbitrary,
      editArbitrary,
      (user, ticket, edit) => {
        const result = applyEdit(user, ticket, edit);
        fc.pre(result !== null);
        assertResult({ user, ticket, result });
      },
    ),
    { numRuns: 1000 },
  );
}

test('a scheduled ticket always has a visit', () => {
  assertForAcceptedEdits(({ result }) =>
    assert.ok(result.status !== 'scheduled' || result.scheduledStart),
  );
});

test('a visit always ends after it starts', () => {
  assertForAcceptedEdits(({ result: { scheduledStart, scheduledEnd } }) =>
    assert.ok(
      !scheduledEnd || (scheduledStart && scheduledStart < scheduledEnd),
    ),
  );
});

test('no edit closes a ticket that has an unpaid invoice', () => {
  assertForAcceptedEdits(({ ticket, result }) => {
    const hasClosed = ticket.status !== 'closed' && result.status === 'closed';
    assert.ok(
      !hasClosed || ticket.invoices.every(({ status }) => status !== 'sent'),
    );
  });
});

test('no edit returns a ticket to new', () => {
  assertForAcceptedEdits(({ ticket, result }) =>
    assert.ok(result.status !== 'new' || ticket.status === 'new'),
  );
});

test('a booked ticket accepts exactly the statuses that the picker offers', () => {
  fc.assert(
    fc.property(ticketArbitrary, statusArbitrary, (ticket, status) => {
      fc.pre(ticket.scheduledStart !== null);
      assert.equal(
        applyEdit(ADMIN, ticket, { status }) !== null,
        getStatusOptions(ticket).includes(status),
      );
    }),
    { numRuns: 500 },
  );
});

test('a stale fromStatus conflicts when the ticket has some third status', () => {
  fc.assert(
    fc.property(
      ticketArbitrary,
      statusArbitrary,
      statusArbitrary,
      (ticket, fromStatus, status) => {
        fc.pre(![fromStatus, status].includes(ticket.status));
        assert.throws(
          () => getTicketChanges(ADMIN, ticket, { status, fromStatus }),
          { statusCode: 409 },
        );
      },
    ),
  );
});

const EXPECTED_OPTIONS = {
  new: 'new open scheduled awaiting_customer resolved',
  open: 'open scheduled in_progress awaiting_customer resolved',
  scheduled: 'open scheduled in_progress awaiting_customer resolved',
  in_progress: 'open scheduled in_progress awaiting_customer resolved',
  awaiting_customer: 'open scheduled awaiting_customer resolved',
  resolved: 'open resolved closed',
  closed: 'open closed',
};

for (const [status, expected] of Object.entries(EXPECTED_OPTIONS)) {
  test(`the picker's options from ${status}`, () => {
    assert.equal(
      getStatusOptions({ status, invoices: [] }).join(' '),
      expected,
    );
  });
}
