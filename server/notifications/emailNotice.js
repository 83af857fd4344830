import { addJob } from '../jobs/addJob.js';
import { sendStaffMail } from '../mail/sendStaffMail.js';
import { hasReceipt, listDeliveries } from './notificationQueries.js';
import { buildTicketLink } from './ticketLink.js';

const EMAILED_TYPES = ['assignment', 'reply', 'quote'];
const ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 20;
// With the worker's backoff, the last attempt is about 3.5 hours after the first.
const MAX_ATTEMPTS = 10;

export async function queueEmailNotices(db, type, notificationIds) {
  if (!EMAILED_TYPES.includes(type)) {
    return;
  }
  for (const notificationId of notificationIds) {
    await addJob(
      db,
      'send_email_notice',
      { notificationId },
      {
        delaySeconds: ACKNOWLEDGEMENT_TIMEOUT_SECONDS,
        maxAttempts: MAX_ATTEMPTS,
      },
    );
  }
}

/** Emails a notification that no device acknowledged and its user has not read. */
export async function sendEmailNotice(services, { notificationId }) {
  const { db, settings } = services;
  const [delivery] = await listDeliveries(db, [notificationId]);
  if (
    !delivery ||
    delivery.notification.readAt ||
    (await hasReceipt(db, notificationId))
  ) {
    return;
  }

  const { title, body, ticketId } = delivery.notification;
  await sendStaffMail(services, {
    id: notificationId,
    to: delivery.email,
    subject: title,
    content: {
      heading: title,
      paragraphs: [body],
      button: {
        label: 'Open in Kelpie',
        url: buildTicketLink(settings, ticketId),
      },
      footnotes: [
        'You got this email because Kelpie couldn’t reach your phone.',
        'Answer the customer in the app. A reply to this email doesn’t reach them.',
      ],
    },
  });
}
