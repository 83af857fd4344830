import { sql } from 'kysely';

/** `column = any($1)`: unlike `in`, one statement serves every list length, zero included. */
export function isAnyOf(column, values) {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** A LIKE pattern that matches `text` literally, anywhere in a value. */
export function toContainsPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Serialises transactions that pass the same `key`, until each one ends. */
export async function acquireTransactionLock(db, key) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    db,
  );
}
