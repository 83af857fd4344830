import { sql } from 'kysely';
import { isAnyOf } from '../database/expressions.js';
import { buildOwnOrUnassignedFilter } from '../tickets/ticketAccess.js';

const REVISION_FIELDS = ['id', 'revision', 'status', 'assigneeId', 'deleted'];

export function listWorkingSetRevisions(db, user) {
  return db
    .selectFrom('tickets')
    .select(REVISION_FIELDS)
    .where(buildOwnOrUnassignedFilter(user))
    .where(sql`tickets.status <> 'closed'`)
    .execute();
}

export function listTicketRevisions(db, ticketIds) {
  return db
    .selectFrom('tickets')
    .select(REVISION_FIELDS)
    .where(isAnyOf('id', ticketIds))
    .execute();
}

export function listListRevisions(db) {
  return db.selectFrom('listRevisions').select(['name', 'revision']).execute();
}
