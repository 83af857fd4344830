import { blockedSenderRoutes } from './blockedSenderRoutes.js';
import { startMailboxReader } from './imap/mailboxReader.js';
import { notifyMailboxOutage } from './imap/notifyMailboxOutage.js';
import { inboundRoute } from './inbound/inboundRoute.js';
import { mailboxRoutes } from './mailboxRoutes.js';

export const mailFeature = {
  routes: [inboundRoute, ...mailboxRoutes, ...blockedSenderRoutes],
  jobs: { notify_mailbox_outage: notifyMailboxOutage },
  cronItems: [{ task: 'notify_mailbox_outage', match: '* * * * *' }],
  start: startMailboxReader,
};
