import { sql } from 'kysely';
import { IS_MATCHABLE } from '../../customers/customerMatching.js';
import { toCustomerRow } from '../../customers/customerQueries.js';
import { insertRecords, updateRecords } from '../importQueries.js';

const COLUMN_TYPES = {
  name: 'text',
  email: 'text',
  phone: 'text',
  phoneDigits: 'text',
  siteAddress: 'text',
  suburb: 'text',
};

/** Includes merged customers, so that an old file neither restores them nor overwrites their survivor. */
export function listMatchableCustomers(db) {
  return db
    .selectFrom('customers')
    .select(['id', 'name', 'email', 'phone', 'siteAddress', 'suburb'])
    .select(query =>
      query
        .selectFrom('customers as survivor')
        .select(sql`'Was merged into ' || survivor.name`.as('skipReason'))
        .whereRef('survivor.id', '=', 'customers.mergedIntoId')
        .as('skipReason'),
    )
    .where(IS_MATCHABLE)
    .execute();
}

export async function saveCustomers({ db, now }, { inserts, updates }) {
  await insertRecords(
    db,
    'customers',
    { ...COLUMN_TYPES, createdAt: 'timestamptz' },
    inserts.map(customer => toCustomerRow({ ...customer, createdAt: now })),
  );
  // Last, because an update locks the customer's tickets until the commit.
  await updateRecords(
    db,
    'customers',
    { id: 'uuid', ...COLUMN_TYPES },
    updates.map(toCustomerRow),
  );
}
