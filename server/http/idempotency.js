import { hash } from 'node:crypto';
import { addDuration, DAY_MS } from '@kelpie/rules/dates/duration';
import { sql } from 'kysely';
import { DEFERRED_MARKER } from '../database/PipeliningClient.js';
import { isConnectionError } from '../database/databaseErrors.js';
import { precompileQuery } from '../database/precompileQuery.js';
import { runTransaction } from '../database/runTransaction.js';
import { errors } from '../errors.js';

export const MAX_KEY_LENGTH = 200;
const KEY_RETENTION_MS = 180 * DAY_MS;

function hashRequest({ request, body, contentHash }) {
  const content = [request.method, request.url, contentHash ?? body];
  return hash('sha256', JSON.stringify(content), 'base64');
}

function serializeWithoutSecrets(response, secretFields) {
  return secretFields
    ? JSON.stringify(response, (name, value) =>
        secretFields.includes(name) ? undefined : value,
      )
    : JSON.stringify(response);
}

const insertStoredWrite = precompileQuery((db, values) =>
  db
    .insertInto('idempotencyKeys')
    .values(values)
    .modifyEnd(sql.raw(DEFERRED_MARKER)),
);

function findStoredWrite(db, userId, key) {
  return db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'response'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
}

/**
 * Runs `write` in a transaction that also stores its response under the
 * request's Idempotency-Key. A repeated request cannot commit: it fails on the
 * key's unique index, if not sooner, and is given the stored response. This
 * order avoids a lookup on every first attempt.
 */
export async function runIdempotentWrite(context, route, write) {
  const { db, user, now, request } = context;
  const key = request.headers['idempotency-key'];
  if (key?.length > MAX_KEY_LENGTH) {
    throw errors.invalidInput(
      `Idempotency-Key must have ${MAX_KEY_LENGTH} characters or fewer`,
    );
  }
  const requestHash = hashRequest(context);

  try {
    return await runTransaction(db, async transaction => {
      const response = (await write({ ...context, db: transaction })) ?? {};
      if (key) {
        await insertStoredWrite(transaction, {
          userId: user.id,
          key,
          requestHash,
          response: serializeWithoutSecrets(response, route.secretFields),
          createdAt: now,
        });
      }
      return response;
    });
  } catch (error) {
    const mayBeRepeat = key && !isConnectionError(error);
    const stored = mayBeRepeat && (await findStoredWrite(db, user.id, key));
    if (!stored) {
      throw error;
    }
    if (stored.requestHash !== requestHash) {
      throw errors.idempotencyKeyReused();
    }
    return stored.response;
  }
}

export async function deleteExpiredIdempotencyKeys({ db, clock }) {
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', addDuration(clock.now(), -KEY_RETENTION_MS))
    .execute();
}
