import { randomUUID } from 'node:crypto';
import { formatLongDate } from '@kelpie/rules/billing/documentText';
import { isAdmin } from '@kelpie/rules/permissions';
import { EXPORT_LABELS } from '@kelpie/rules/reports/accountingExports';
import { addJob } from '../jobs/addJob.js';
import { sendStaffMail } from '../mail/sendStaffMail.js';
import { findUser } from '../users/userQueries.js';
import { EXPORTS, buildExportAttachments } from './accountingExports.js';

export function queueExportMail({ db, user }, options) {
  return addJob(db, 'send_export_mail', {
    mailId: randomUUID(),
    userId: user.id,
    options,
  });
}

/** Sends nothing to a user who was disabled or demoted while the job waited. */
export async function sendExportMail(services, { mailId, userId, options }) {
  const user = await findUser(services.db, userId);
  if (!user.active || !isAdmin(user)) {
    return;
  }
  const label = EXPORT_LABELS[options.type];
  const dates = `${formatLongDate(options.from)} to ${formatLongDate(options.to)}`;

  await sendStaffMail(services, {
    id: mailId,
    to: user.email,
    subject: `${label}, ${dates}`,
    content: {
      heading: label,
      paragraphs: [
        `Your export for ${dates} is attached.`,
        EXPORTS[options.type].note,
      ],
    },
    attachments: await buildExportAttachments(services.db, options),
  });
}
