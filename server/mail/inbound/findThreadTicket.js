import { sql } from 'kysely';
import { isAnyOf } from '../../database/expressions.js';
import { findTicket } from '../../tickets/ticketQueries.js';
import { findTicketNumbers } from '../subjectTag.js';

/** A condition on `tickets`: `email` is its customer, or wrote or was sent mail on it. */
function buildParticipantFilter(email) {
  return sql`(
    exists (
      select from customers
      where customers.id = tickets.customer_id and customers.email = ${email}
    ) or exists (
      select from messages
      where messages.ticket_id = tickets.id and messages.kind <> 'auto_reply'
        and ${email} = any(messages.from_email || messages."to" || messages.cc)
    )
  )`;
}

function findByReferences(db, messageIds, email) {
  return (
    db
      .selectFrom('messages')
      .innerJoin('tickets', 'tickets.id', 'messages.ticketId')
      .select('tickets.id')
      .where(isAnyOf('providerMessageId', messageIds))
      .where('deleted', '=', false)
      .orderBy(sql`array_position(${messageIds}::text[], provider_message_id)`)
      // A reused Message-ID is on several tickets.
      .orderBy(buildParticipantFilter(email), 'desc')
      .orderBy('messages.createdAt', 'desc')
      .executeTakeFirst()
  );
}

function findByNumbers(db, ticketNumbers, email) {
  return db
    .selectFrom('tickets')
    .select('id')
    .where(isAnyOf('number', ticketNumbers))
    .where('deleted', '=', false)
    .where(buildParticipantFilter(email))
    .orderBy(sql`array_position(${ticketNumbers}::integer[], number)`)
    .executeTakeFirst();
}

async function findSurvivingTicket(db, ticketId) {
  const ticket = await findTicket(db, ticketId);
  if (ticket.duplicateOfId) {
    return findSurvivingTicket(db, ticket.duplicateOfId);
  }
  return ticket.deleted ? undefined : ticket;
}

/** The locked ticket that `mail` continues, if there is one. */
export async function findThreadTicket(db, mail) {
  const email = mail.sender?.email ?? null;
  const messageIds = mail.referencedMessageIds;
  const ticketNumbers = findTicketNumbers(mail.subject);

  const match =
    (messageIds.length > 0 &&
      (await findByReferences(db, messageIds, email))) ||
    (ticketNumbers.length > 0 &&
      (await findByNumbers(db, ticketNumbers, email)));
  return match ? findSurvivingTicket(db, match.id) : undefined;
}
