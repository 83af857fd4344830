import { sql } from 'kysely';
import { UNPREPARED_MARKER } from './PreparingClient.js';

/** `column = any($1)`: unlike `in`, one statement serves every list length, zero included. */
export function isAnyOf(column, values) {
  return sql`${sql.ref(column)} = any(${values})`;
}

/**
 * `isAnyOf` for a statement that costs more to plan than to run. The subquery
 * hides the array's length, for which PostgreSQL would plan each execution.
 */
export function isAnyOfFew(column, values, elementType) {
  const arrayType = sql.raw(`${elementType}[]`);
  return isAnyOf(column, sql`(select ${values}::${arrayType})::${arrayType}`);
}

/** A LIKE pattern that matches `text` literally, anywhere in a value. */
export function toContainsPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The statement is planned for each search, as no one plan suits both common and rare `texts`. */
export function containsAnyOf(expression, texts) {
  const patterns = texts.map(toContainsPattern);
  return sql`${expression} like any(${patterns}) ${sql.raw(UNPREPARED_MARKER)}`;
}

/** Serialises transactions that pass the same `key`, until each one ends. */
export async function acquireTransactionLock(db, key) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    db,
  );
}
