import { runTransaction } from '../database/runTransaction.js';
import { findTicket } from './ticketQueries.js';

/** Runs `write(context, ticket)` in a new transaction that has locked the ticket. */
export function writeToTicket(services, ticketId, write) {
  return runTransaction(services.db, async db => {
    const context = { ...services, db, now: services.clock.now() };
    return write(context, await findTicket(db, ticketId));
  });
}
