import { PRIORITIES } from '@kelpie/rules/tickets/ticketPriority';
import { STATUSES } from '@kelpie/rules/tickets/ticketStatus';
import { fc } from './property.js';

const USER_IDS = ['user-1', 'user-2', 'user-3'];

export const assigneeIdArbitrary = fc.constantFrom(null, ...USER_IDS);
export const statusArbitrary = fc.constantFrom(...STATUSES);

/** Hours of one day, so that equal instants are common. */
export const instantArbitrary = fc
  .integer({ min: 0, max: 11 })
  .map(hour => new Date(Date.UTC(2027, 0, 11, hour)).toISOString());

const visitArbitrary = fc
  .tuple(instantArbitrary, instantArbitrary)
  .map(([scheduledStart, end]) => ({
    scheduledStart,
    scheduledEnd: end > scheduledStart ? end : null,
  }));

export const userArbitrary = fc.record({
  id: fc.constantFrom(...USER_IDS),
  role: fc.constantFrom('tech', 'admin'),
  isContractor: fc.boolean(),
});

/** A ticket that satisfies the database's constraints. */
export const ticketArbitrary = fc
  .record({
    id: fc.uuid(),
    revision: fc.uuid({ version: 4 }),
    status: statusArbitrary,
    priority: fc.constantFrom(...PRIORITIES),
    assigneeId: assigneeIdArbitrary,
    deleted: fc.constantFrom(false, false, false, true),
    lastActivityAt: instantArbitrary,
    invoices: fc.array(
      fc.record({ status: fc.constantFrom('draft', 'sent', 'paid', 'void') }),
      { maxLength: 2 },
    ),
    visit: fc.option(visitArbitrary, { freq: 2 }),
  })
  .filter(({ status, visit }) => status !== 'scheduled' || visit !== null)
  .map(({ visit, ...ticket }) => ({
    ...ticket,
    scheduledStart: null,
    scheduledEnd: null,
    ...visit,
  }));

export function createTicketsArbitrary(maxLength) {
  return fc.uniqueArray(ticketArbitrary, {
    selector: ticket => ticket.id,
    maxLength,
    size: 'max',
  });
}
