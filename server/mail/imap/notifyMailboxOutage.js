import { MINUTE_MS, addDuration } from '@kelpie/rules/dates/duration';
import { notifyAdmins } from '../../notifications/createNotifications.js';
import { claimOutageNotice } from './mailboxQueries.js';

const OUTAGE_NOTICE_MINUTES = 15;

export async function notifyMailboxOutage(services) {
  if (!services.settings.imapUrl) {
    return;
  }
  const now = services.clock.now();
  const cutoff = addDuration(now, -OUTAGE_NOTICE_MINUTES * MINUTE_MS);

  await services.db.transaction().execute(async db => {
    const mailbox = await claimOutageNotice(db, cutoff);
    if (mailbox) {
      await notifyAdmins(
        { ...services, db, now },
        {
          type: 'mailbox',
          title: `Customer email hasn’t been read for ${OUTAGE_NOTICE_MINUTES} minutes`,
          body: mailbox.lastError,
        },
      );
    }
  });
}
