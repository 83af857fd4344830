import { definePagedRead, defineRead, defineWrite } from './serverApi';

export const mailboxEndpoint = defineRead('/mailbox');
export const testMailEndpoint = defineWrite('POST', '/mailbox/test');

export const setAsideMailsEndpoint = definePagedRead('/mailbox/set-aside');
export const retryMailEndpoint = defineWrite(
  'POST',
  '/mailbox/set-aside/:mailId/retry',
);
export const dismissMailEndpoint = defineWrite(
  'DELETE',
  '/mailbox/set-aside/:mailId',
);

export const blockedSendersEndpoint = defineRead('/mailbox/blocked-senders');
export const blockSenderEndpoint = defineWrite(
  'POST',
  '/mailbox/blocked-senders',
);
export const unblockSenderEndpoint = defineWrite(
  'DELETE',
  '/mailbox/blocked-senders/:blockedSenderId',
);
export const markAsSpamEndpoint = defineWrite(
  'POST',
  '/tickets/:ticketId/spam',
);

/** A set-aside mail as it arrived, for shareServerFile. */
export function getRawMailFile(mailId) {
  return {
    path: `/mailbox/set-aside/${mailId}`,
    fileName: 'Email.eml',
    mimeType: 'message/rfc822',
  };
}
