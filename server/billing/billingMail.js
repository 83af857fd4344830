import { RuleError } from '@kelpie/rules/RuleError';
import { queueCustomerMail } from '../messages/queueCustomerMail.js';

/** Checked before an automatic email, whose refusal would roll back an invoice or a payment. */
export function canEmailAddress({ settings }, address) {
  return address !== '' && address !== settings.mailFrom.address;
}

/** `queueCustomerMail` to one `address`, which is refused when empty. */
export function queueBillingMail(context, ticket, { address, ...mail }) {
  if (!address) {
    throw new RuleError(
      'no_email_address',
      'Add an email address for this customer first',
    );
  }
  return queueCustomerMail(context, ticket, { ...mail, to: [address] });
}
