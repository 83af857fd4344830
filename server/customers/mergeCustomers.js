import { getMissingDetails } from '@kelpie/rules/customers/customerDetails';
import { RuleError } from '@kelpie/rules/RuleError';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { acquireTransactionLock, isAnyOf } from '../database/expressions.js';
import { getVisibleCustomer, updateCustomer } from './customerQueries.js';

// Waits for transactions that are adding a ticket to one of these customers.
async function lockCustomers(db, customerIds) {
  await db
    .selectFrom('customers')
    .select('id')
    .where(isAnyOf('id', customerIds))
    .forUpdate()
    .execute();
}

async function moveCustomerRecords(db, mergedId, survivorId) {
  await db
    .updateTable('tickets')
    .set({ customerId: survivorId })
    .where('customerId', '=', mergedId)
    .execute();
  await db
    .updateTable('customers')
    .set({ mergedIntoId: survivorId })
    .where(sql`(id = ${mergedId} or merged_into_id = ${mergedId})`)
    .execute();
}

function describeCustomer({ name, phone, email }) {
  return `${name} (${[phone, email].filter(Boolean).join(', ')})`;
}

/** Gives the survivor the merged customer's tickets, and any details that it lacks. */
export async function mergeCustomers(context, survivorId, mergedId) {
  const { db } = context;
  await acquireTransactionLock(db, 'customer-merge');
  await lockCustomers(db, [survivorId, mergedId]);

  const survivor = await getVisibleCustomer(context, survivorId);
  const merged = await getVisibleCustomer(context, mergedId);
  if (merged.id === survivor.id) {
    throw new RuleError('same_customer', 'These are already the same customer');
  }

  await moveCustomerRecords(db, merged.id, survivor.id);
  await recordAuditEvent(
    context,
    'deletion',
    `Merged the customer ${describeCustomer(merged)} into ${describeCustomer(survivor)}`,
  );
  return updateCustomer(db, survivor, getMissingDetails(survivor, merged));
}
