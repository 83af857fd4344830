import { DAY_MS, addDuration } from '@kelpie/rules/dates/duration';
import { sendEmailNotice } from './emailNotice.js';
import { deleteNotificationsBefore } from './notificationQueries.js';
import { notificationRoutes } from './notificationRoutes.js';
import { ticketLinkRoute } from './ticketLink.js';

const RETENTION_MS = 30 * DAY_MS;

export const notificationFeature = {
  routes: [...notificationRoutes, ticketLinkRoute],
  jobs: {
    send_email_notice: sendEmailNotice,
    delete_old_notifications: ({ db, clock }) =>
      deleteNotificationsBefore(db, addDuration(clock.now(), -RETENTION_MS)),
  },
  cronItems: [{ task: 'delete_old_notifications', match: '20 16 * * *' }],
};
