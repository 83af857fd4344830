import { hash } from 'node:crypto';

// The tag tells our IDs from those of another Kelpie on the same mail domain.
function getSuffix({ address }, audience) {
  const mailboxTag = hash('sha256', address).slice(0, 8);
  return `.${audience}.${mailboxTag}@${address.split('@')[1]}>`;
}

/** The Message-ID of a mail that we send. `audience` is 'staff' or 'customer'. */
export function buildMessageId(mailFrom, audience, id) {
  return `<${id}${getSuffix(mailFrom, audience)}`;
}

export function isOwnMessageId(mailFrom, audience, messageId) {
  return messageId.endsWith(getSuffix(mailFrom, audience));
}
