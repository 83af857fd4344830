import { randomUUID } from 'node:crypto';
import { buildMail } from '../server/mailParsing/buildMail.js';

export const MAILBOX_ADDRESS = 'jobs@business.example';

export const generateAddress = () => `${randomUUID()}@customer.example`;

/** A raw mail to the business, from a new customer and with a new Message-ID by default. */
export function buildCustomerMail(headers, body) {
  return buildMail(
    {
      From: generateAddress(),
      To: MAILBOX_ADDRESS,
      'Message-ID': `<${generateAddress()}>`,
      ...headers,
    },
    body,
  );
}

export const getInboundHeaders = server => ({
  authorization: `Bearer ${server.settings.inboundMailToken}`,
  'content-type': 'message/rfc822',
});

export function deliverRawMail(server, rawMail) {
  return server.anonymous.post(
    '/inbound/email',
    rawMail,
    getInboundHeaders(server),
  );
}

export function deliverMail(server, headers, body) {
  return deliverRawMail(server, buildCustomerMail(headers, body));
}

export function postReply(user, ticket, fields) {
  return user.post(`/tickets/${ticket.id}/messages`, {
    bodyHtml: '<div>We can come on <b>Tuesday</b>.</div>',
    ...fields,
  });
}

export function listNotifications(server, user, filter) {
  return server.db
    .selectFrom('notifications')
    .select(['title', 'body'])
    .where(({ and }) => and({ ...filter, userId: user.id }))
    .execute();
}
