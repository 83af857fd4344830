import { isEmailAddress } from '../fields.js';
import { MAX_RECIPIENT_COUNT } from './messageSchemas.js';

/** Whether a person wrote `message`, as opposed to an invoice or an auto-reply. */
export function isConversationMessage({ kind }) {
  return kind === 'enquiry' || kind === 'reply';
}

/** A reply starts addressed to the customer, with everyone else on the latest mail in CC. */
export function getReplyRecipients({ customer, messages }) {
  const latest = messages.filter(isConversationMessage).at(-1);
  const isInbound = latest?.direction === 'inbound';
  const correspondents = isInbound ? [latest.fromEmail] : (latest?.to ?? []);
  const others = isInbound
    ? [latest.fromEmail, ...latest.to, ...latest.cc]
    : (latest?.cc ?? []);

  const to = customer.email ? [customer.email] : correspondents;
  const cc = [...new Set(others)]
    .filter(address => isEmailAddress(address) && !to.includes(address))
    .slice(0, MAX_RECIPIENT_COUNT);
  return { to, cc };
}
