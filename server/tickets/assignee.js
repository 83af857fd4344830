import { RuleError } from '@kelpie/rules/RuleError';
import { findUser } from '../users/userQueries.js';

export async function assertAssignable(db, assigneeId) {
  const assignee = await findUser(db, assigneeId);
  if (!assignee?.active) {
    throw new RuleError(
      'invalid_assignee',
      'That person doesn’t have an active account',
    );
  }
}
