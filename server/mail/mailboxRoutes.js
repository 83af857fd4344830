import { createReadStream } from 'node:fs';
import { RuleError } from '@kelpie/rules/RuleError';
import { idParamsSchema } from '@kelpie/rules/fields';
import { pageQuerySchema } from '../database/pagination.js';
import { errors } from '../errors.js';
import { getMailbox } from './imap/mailboxQueries.js';
import {
  countSetAsideMails,
  dismissInboundMail,
  findInboundMail,
  listSetAsideMails,
} from './inbound/inboundMailQueries.js';
import { retrySetAsideMail } from './inbound/receiveMail.js';
import { describeSmtpError } from './mailErrors.js';
import { sendStaffMail } from './sendStaffMail.js';

async function getSetAsideMail({ db, params }) {
  const mail = await findInboundMail(db, {
    id: params.id,
    outcome: 'set-aside',
  });
  if (!mail) {
    throw errors.notFound('email');
  }
  return mail;
}

async function sendTestMail(context) {
  const to = context.user.email;
  try {
    await sendStaffMail(context, {
      to,
      subject: 'Test email from Kelpie',
      content: {
        heading: 'Outgoing email works',
        paragraphs: [
          'Replies, invoices and sign-in codes are sent the same way as this test.',
        ],
      },
    });
  } catch (error) {
    throw new RuleError('mail_not_sent', describeSmtpError(error));
  }
  return { to };
}

export const mailboxRoutes = [
  {
    method: 'GET',
    url: '/mailbox',
    summary: 'Get the state of the business’s mailbox',
    access: 'admin',
    async handler({ db, settings }) {
      const { lastReadAt, lastError } = await getMailbox(db);
      return {
        address: settings.mailFrom.address,
        readsImap: Boolean(settings.imapUrl),
        acceptsPipedMail: Boolean(settings.inboundMailToken),
        lastReadAt,
        lastError,
        setAsideCount: await countSetAsideMails(db),
      };
    },
  },
  {
    method: 'POST',
    url: '/mailbox/test',
    summary: 'Send the caller a test email',
    access: 'admin',
    managesTransaction: true,
    requestsPerMinute: 20,
    handler: sendTestMail,
  },
  {
    method: 'GET',
    url: '/mailbox/set-aside',
    summary: 'List mail that was set aside',
    access: 'admin',
    schema: { querystring: pageQuerySchema },
    handler: ({ db, query }) => listSetAsideMails(db, query.cursor),
  },
  {
    method: 'GET',
    url: '/mailbox/set-aside/:id',
    summary: 'Download a set-aside mail as it arrived',
    access: 'admin',
    schema: { params: idParamsSchema },
    async handler(context) {
      const { storageKey, sizeBytes } = await getSetAsideMail(context);
      context.reply.headers({
        'content-type': 'message/rfc822',
        'content-length': sizeBytes,
        'content-disposition': 'attachment; filename="email.eml"',
      });
      return createReadStream(context.fileStore.getPath(storageKey));
    },
  },
  {
    method: 'POST',
    url: '/mailbox/set-aside/:id/retry',
    summary: 'Read a set-aside mail again',
    access: 'admin',
    managesTransaction: true,
    requestsPerMinute: 120,
    schema: { params: idParamsSchema },
    handler: async context =>
      retrySetAsideMail(context, await getSetAsideMail(context)),
  },
  {
    method: 'DELETE',
    url: '/mailbox/set-aside/:id',
    summary: 'Take a mail off the set-aside list. Its raw file is kept',
    access: 'admin',
    schema: { params: idParamsSchema },
    handler: ({ db, params }) => dismissInboundMail(db, params.id),
  },
];
