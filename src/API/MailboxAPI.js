import { definePagedRead, defineRead, defineWrite } from './serverApi';

export const getMailbox = defineRead('/mailbox');
export const sendTestMail = defineWrite('POST', '/mailbox/test');

export const listSetAsideMails = definePagedRead('/mailbox/set-aside');
export const retryMail = defineWrite(
  'POST',
  '/mailbox/set-aside/:mailId/retry',
);
export const dismissMail = defineWrite('DELETE', '/mailbox/set-aside/:mailId');

export const listBlockedSenders = defineRead('/mailbox/blocked-senders');
export const blockSender = defineWrite('POST', '/mailbox/blocked-senders');
export const unblockSender = defineWrite(
  'DELETE',
  '/mailbox/blocked-senders/:blockedSenderId',
);
export const markAsSpam = defineWrite('POST', '/tickets/:ticketId/spam');

/** A set-aside mail as it arrived, for shareServerFile. */
export function getRawMailFile(mailId) {
  return {
    path: `/mailbox/set-aside/${mailId}`,
    fileName: 'Email.eml',
    mimeType: 'message/rfc822',
  };
}
