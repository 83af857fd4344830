import { RuleError } from '@kelpie/rules/RuleError';
import { findAccount } from './userQueries.js';

// Mail to jobs+sam@example.com is delivered to jobs@example.com.
function removeSubaddress(email) {
  return email.replace(/\+[^@]*/, '');
}

// Sign-in codes sent to the ticket mailbox could be read by whoever else opens it.
function assertNotMailbox({ mailFrom }, email) {
  if ([email, removeSubaddress(email)].includes(mailFrom?.address)) {
    throw new RuleError(
      'email_is_mailbox',
      'This is the mailbox that customers write to. Use the person’s own address',
    );
  }
}

export async function assertEmailAvailable({ db, settings }, email) {
  assertNotMailbox(settings, email);

  const owner = await findAccount(db, email);
  if (owner) {
    const advice = owner.active ? '' : '. Enable that account instead';
    throw new RuleError(
      'email_in_use',
      `${owner.name} already has this email address${advice}`,
      409,
    );
  }
}
