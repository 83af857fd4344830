import { getMissingDetails } from '@kelpie/rules/customers/customerDetails';
import { getPhoneDigits } from '@kelpie/rules/customers/phone';
import { canSeeAllCustomers } from '@kelpie/rules/permissions';
import { sql } from 'kysely';
import { acquireTransactionLock } from '../database/expressions.js';
import {
  CUSTOMER_FIELDS,
  insertCustomer,
  selectSurvivorId,
  updateCustomer,
} from './customerQueries.js';

// An admin's merge verifies contact details that a contractor entered.
export const IS_MATCHABLE = sql`(not has_unverified_contact or merged_into_id is not null)`;

// Households and offices share a phone, so a match by phone needs the name too.
function findMatchingCustomer(db, { name, email, phone }) {
  const filter = email
    ? sql`email = ${email}`
    : sql`phone_digits = ${getPhoneDigits(phone)} and lower(name) = lower(${name})`;

  return db
    .selectFrom('customers')
    .select(CUSTOMER_FIELDS)
    .where('id', '=', selectSurvivorId(db, sql`${filter} and ${IS_MATCHABLE}`))
    .executeTakeFirst();
}

/**
 * Returns the stored customer that `details` describes, with its empty fields
 * filled in, or else a new one. A contractor's entry is never matched, as the
 * match would reveal a customer whom they may not see.
 */
export async function findOrCreateCustomer(context, details) {
  const { db, user } = context;
  if (user && !canSeeAllCustomers(user)) {
    return insertCustomer(context, { ...details, hasUnverifiedContact: true });
  }

  await acquireTransactionLock(
    db,
    `customer:${details.email || getPhoneDigits(details.phone)}`,
  );
  const customer = await findMatchingCustomer(db, details);
  if (!customer) {
    return insertCustomer(context, details);
  }
  return updateCustomer(db, customer, getMissingDetails(customer, details));
}
