import { test } from 'node:test';
import {
  canAssignTicket,
  canSeeTicket,
  isInWorkingSet,
} from '@kelpie/rules/permissions';
import { fc } from '../support/property.js';
import {
  assigneeIdArbitrary,
  ticketArbitrary,
  userArbitrary,
} from '../support/ticketArbitraries.js';

const technicianArbitrary = userArbitrary.map(user => ({
  ...user,
  role: 'tech',
}));

test('nobody sees a deleted ticket', () => {
  fc.assert(
    fc.property(
      userArbitrary,
      ticketArbitrary,
      (user, ticket) => !canSeeTicket(user, { ...ticket, deleted: true }),
    ),
  );
});

test('a technician never sees a colleague’s ticket', () => {
  fc.assert(
    fc.property(
      technicianArbitrary,
      ticketArbitrary,
      (user, ticket) =>
        !canSeeTicket(user, { ...ticket, assigneeId: 'colleague' }),
    ),
  );
});

test('the working set holds only visible tickets', () => {
  fc.assert(
    fc.property(userArbitrary, ticketArbitrary, (user, ticket) => {
      fc.pre(isInWorkingSet(user, ticket));
      return canSeeTicket(user, ticket);
    }),
  );
});

test('a technician can pass their own ticket to anyone', () => {
  fc.assert(
    fc.property(technicianArbitrary, assigneeIdArbitrary, (user, assigneeId) =>
      canAssignTicket(user, { assigneeId: user.id }, assigneeId),
    ),
  );
});

test('a technician can assign an unassigned ticket only to themselves', () => {
  fc.assert(
    fc.property(
      technicianArbitrary,
      userArbitrary,
      (user, assignee) =>
        canAssignTicket(user, { assigneeId: null }, assignee.id) ===
        (assignee.id === user.id),
    ),
  );
});
