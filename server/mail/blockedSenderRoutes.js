import { idParamsSchema } from '@kelpie/rules/fields';
import { addressSchema } from '@kelpie/rules/mail/messageSchemas';
import { RuleError } from '@kelpie/rules/RuleError';
import { buildList } from '../database/pagination.js';
import { findEnquiryMessage } from '../messages/messageQueries.js';
import { getVisibleTicket } from '../tickets/ticketAccess.js';
import { setTicketsDeleted } from '../tickets/ticketDeletion.js';
import {
  blockSender,
  listBlockedSenders,
  unblockSender,
} from './inbound/blockedSenderQueries.js';

export const blockedSenderRoutes = [
  {
    method: 'GET',
    url: '/mailbox/blocked-senders',
    summary: 'List the blocked senders',
    access: 'admin',
    handler: async ({ db }) => buildList(await listBlockedSenders(db)),
  },
  {
    method: 'POST',
    url: '/mailbox/blocked-senders',
    summary: 'Block a sender, whose mail is then set aside',
    access: 'admin',
    schema: { body: addressSchema },
    handler: context => blockSender(context, context.body.email),
  },
  {
    method: 'DELETE',
    url: '/mailbox/blocked-senders/:id',
    summary: 'Unblock a sender',
    access: 'admin',
    schema: { params: idParamsSchema },
    handler: ({ db, params }) => unblockSender(db, params.id),
  },
  {
    method: 'POST',
    url: '/tickets/:id/spam',
    summary: 'Delete a ticket and block the sender of its first mail',
    access: 'admin',
    schema: { params: idParamsSchema },
    async handler(context) {
      const ticket = await getVisibleTicket(context, context.params.id);
      const enquiry = await findEnquiryMessage(context.db, ticket.id);
      if (!enquiry) {
        throw new RuleError(
          'not_from_mail',
          'This ticket didn’t come by email, so there is no sender to block',
        );
      }
      await setTicketsDeleted(context, [ticket.id], true);
      return blockSender(context, enquiry.fromEmail);
    },
  },
];
