import { sql } from 'kysely';
import { acquireTransactionLock } from '../../database/expressions.js';
import { PAGE_SIZE } from '../../database/pagination.js';
import { onUndeletedTicket } from '../reportExpressions.js';

function selectLastEntry(db, userId) {
  return db
    .selectFrom('cashEntries')
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(1);
}

function selectUserEntries(db, userId) {
  return db
    .selectFrom('cashEntries as entries')
    .leftJoin('cashEntries as undo', 'undo.undoneEntryId', 'entries.id')
    .selectAll('entries')
    .select(sql`undo.id is not null`.as('isUndone'))
    .where('entries.userId', '=', userId);
}

/** Serialises a user's entries, so that each balance follows from the previous one. */
export function lockCashEntries(db, userId) {
  return acquireTransactionLock(db, `cash ${userId}`);
}

/** Appends `entry` to the statement of `entry.userId`, in the transaction `context.db`. */
export async function addCashEntry({ db, user, now }, entry) {
  const lastBalance = selectLastEntry(db, entry.userId).select('balanceCents');

  await lockCashEntries(db, entry.userId);
  return db
    .insertInto('cashEntries')
    .values({
      ...entry,
      balanceCents: sql`coalesce(${lastBalance}, 0) + ${entry.amountCents}`,
      recordedBy: user.id,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findCashEntry(db, userId, entryId) {
  return selectUserEntries(db, userId)
    .where('entries.id', '=', entryId)
    .executeTakeFirst();
}

export function findHandInAfter(db, userId, entryId) {
  return selectUserEntries(db, userId)
    .where('entries.id', '>', entryId)
    .where('entries.kind', '=', 'hand_in')
    .limit(1)
    .executeTakeFirst();
}

/** Everyone who has taken cash, except disabled users who hold none. Largest balance first. */
export function listCashHolders(db) {
  const lastEntry = selectLastEntry(db, sql.ref('users.id'))
    .select(['id', 'balanceCents'])
    .as('lastEntry');

  return db
    .selectFrom('users')
    .innerJoinLateral(lastEntry, join => join.onTrue())
    .select(['users.id', 'name', 'balanceCents', 'lastEntry.id as lastEntryId'])
    .where(sql`users.active or balance_cents <> 0`)
    .orderBy('balanceCents', 'desc')
    .orderBy('name')
    .execute();
}

/** Newest first, with one row more than a page holds. */
export function listCashEntries(db, userId, beforeId) {
  return selectUserEntries(db, userId)
    .innerJoin('users', 'users.id', 'entries.recordedBy')
    .leftJoin('payments', 'payments.id', 'entries.paymentId')
    .leftJoin('tickets', onUndeletedTicket('payments.ticketId'))
    .leftJoin('customers', 'customers.id', 'tickets.customerId')
    .select([
      'users.name as recordedByName',
      'tickets.id as ticketId',
      'tickets.number as ticketNumber',
      'customers.name as customerName',
    ])
    .$if(Boolean(beforeId), query => query.where('entries.id', '<', beforeId))
    .orderBy('entries.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
}
