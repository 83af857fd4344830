import { idSchema, instantSchema } from '@kelpie/rules/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import {
  PAGE_SIZE,
  buildPage,
  decodeCursor,
} from '../../database/pagination.js';

const IS_SET_ASIDE = sql`outcome = 'set-aside' and not dismissed`;
const sortKeySchema = z.tuple([instantSchema, idSchema]);

export function findInboundMail(db, filter) {
  return db
    .selectFrom('inboundMails')
    .select([
      'contentHash',
      'storageKey',
      'sizeBytes',
      'outcome',
      'ticketId',
      'messageId',
    ])
    .where(({ and }) => and(filter))
    .executeTakeFirst();
}

/** Stores what became of a raw mail, replacing the result of an earlier attempt. */
export function upsertInboundMail(db, values, createdAt) {
  return db
    .insertInto('inboundMails')
    .values({ ...values, createdAt })
    .onConflict(conflict =>
      conflict.column('storageKey').doUpdateSet({ reason: null, ...values }),
    )
    .returning(['outcome', 'ticketId', 'messageId', 'reason'])
    .executeTakeFirstOrThrow();
}

export async function listSetAsideMails(db, cursor) {
  const mails = await db
    .selectFrom('inboundMails')
    .select([
      'id',
      'senderEmail',
      'subject',
      'reason',
      'sizeBytes',
      'createdAt',
    ])
    .where(IS_SET_ASIDE)
    .$if(Boolean(cursor), query =>
      query.where(
        sql`(created_at, id) < (${sql.join(decodeCursor(cursor, sortKeySchema))})`,
      ),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  return buildPage(mails, ({ createdAt, id }) => [createdAt, id]);
}

export async function countSetAsideMails(db) {
  const { count } = await db
    .selectFrom('inboundMails')
    .select(db.fn.countAll().as('count'))
    .where(IS_SET_ASIDE)
    .executeTakeFirstOrThrow();
  return count;
}

export async function dismissInboundMail(db, mailId) {
  await db
    .updateTable('inboundMails')
    .set({ dismissed: true })
    .where('id', '=', mailId)
    .execute();
}
