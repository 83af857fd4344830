import { idParamsSchema, idSchema } from '@kelpie/rules/fields';
import {
  draftSchema,
  replySchema,
  retrySchema,
} from '@kelpie/rules/mail/messageSchemas';
import { errors } from '../errors.js';
import { sanitizeRichText } from '../mail/sanitizeRichText.js';
import { getVisibleTicket } from '../tickets/ticketAccess.js';
import { findDraft, upsertDraft } from './draftQueries.js';
import { findOutboundMessage } from './messageQueries.js';
import { retryCustomerMail } from './queueCustomerMail.js';
import { queueReply } from './queueReply.js';

const MAILS_PER_MINUTE = 300;

export const messageRoutes = [
  {
    method: 'POST',
    url: '/tickets/:id/messages',
    summary: 'Email a reply to the customer',
    access: 'user',
    requestsPerMinute: MAILS_PER_MINUTE,
    schema: { params: idParamsSchema, body: replySchema },
    async handler(context) {
      const ticket = await getVisibleTicket(context, context.params.id);
      return queueReply(context, ticket, context.body);
    },
  },
  {
    method: 'POST',
    url: '/tickets/:id/messages/:messageId/retry',
    summary: 'Send a failed email again',
    access: 'user',
    requestsPerMinute: MAILS_PER_MINUTE,
    schema: {
      params: idParamsSchema.extend({ messageId: idSchema }),
      body: retrySchema,
    },
    async handler(context) {
      const { db, params, body } = context;
      const ticket = await getVisibleTicket(context, params.id);
      const message = await findOutboundMessage(
        db,
        ticket.id,
        params.messageId,
      );
      if (!message) {
        throw errors.notFound('email');
      }
      return retryCustomerMail(context, message, body?.to);
    },
  },
  {
    method: 'GET',
    url: '/tickets/:id/draft',
    summary: 'Get the caller’s draft reply',
    access: 'user',
    schema: { params: idParamsSchema },
    async handler(context) {
      const { db, user, params } = context;
      const ticket = await getVisibleTicket(context, params.id);
      const draft = await findDraft(db, ticket.id, user.id);
      return (
        draft ?? {
          ticketId: ticket.id,
          userId: user.id,
          bodyHtml: '',
          updatedAt: null,
        }
      );
    },
  },
  {
    method: 'PUT',
    url: '/tickets/:id/draft',
    summary: 'Save the caller’s draft reply',
    access: 'user',
    schema: { params: idParamsSchema, body: draftSchema },
    async handler(context) {
      const { db, user, params, body, now } = context;
      const ticket = await getVisibleTicket(context, params.id);
      return upsertDraft(db, {
        ticketId: ticket.id,
        userId: user.id,
        bodyHtml: sanitizeRichText(body.bodyHtml),
        updatedAt: now,
      });
    },
  },
];
