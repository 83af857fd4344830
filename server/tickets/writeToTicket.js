import { findTicket } from './ticketQueries.js';

/** Runs `write(context, ticket)` in a new transaction that has locked the ticket. */
export function writeToTicket(services, ticketId, write) {
  return services.db.transaction().execute(async db => {
    const context = { ...services, db, now: services.clock.now() };
    return write(context, await findTicket(db, ticketId));
  });
}
