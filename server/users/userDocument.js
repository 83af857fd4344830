import { sql } from 'kysely';
import { USER_FIELDS } from './userQueries.js';

// Literal conditions let PostgreSQL use the partial index on unclosed tickets.
const unclosedTicketCount = sql`(
  select count(*) from tickets
  where assignee_id = users.id and not deleted and status <> 'closed'
)`;

const pushTokens = sql`array(
  select distinct token from push_tokens
  join sessions on sessions.id = session_id
  where user_id = users.id and ended_at is null
)`;

function selectUserDocuments({ db, now }) {
  return db
    .selectFrom('users')
    .select(USER_FIELDS)
    .select(expression => [
      pushTokens.as('pushTokens'),
      unclosedTicketCount.as('unclosedTicketCount'),
      expression
        .selectFrom('signInFailures')
        .select('lockedUntil')
        .whereRef('signInFailures.email', '=', 'users.email')
        .where('lockedUntil', '>', now)
        .as('lockedUntil'),
    ]);
}

/** A user as the /users routes give one. */
export function getUserDocument(context, userId) {
  return selectUserDocuments(context)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function listUserDocuments(context) {
  return selectUserDocuments(context)
    .orderBy('active', 'desc')
    .orderBy(sql`lower(name)`)
    .execute();
}
