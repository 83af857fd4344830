import { sql } from 'kysely';
import { isAnyOf } from '../../database/expressions.js';
import { findSurvivingTicket } from '../../tickets/duplicateTickets.js';
import { findTicketNumbers } from '../subjectTag.js';

/** A condition on `tickets`: `email` is its customer, or wrote or was sent mail on it. */
function buildParticipantFilter(email) {
  return sql`(
    exists (
      select from customers
      where customers.email = ${email}
        and tickets.customer_id in (customers.id, customers.merged_into_id)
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
  const ticket = match && (await findSurvivingTicket(db, match.id));
  // The ticket may have been deleted while its lock was awaited.
  return ticket && !ticket.deleted ? ticket : undefined;
}
