import { getBearerToken, hashToken } from '../../auth/tokens.js';
import { errors } from '../../errors.js';
import { receiveMail } from './receiveMail.js';

function assertMailServer({ inboundMailToken }, request) {
  if (!inboundMailToken) {
    throw errors.notFound('page');
  }
  // Comparing hashes leaks nothing about the token through timing.
  if (
    hashToken(getBearerToken(request) ?? '') !== hashToken(inboundMailToken)
  ) {
    throw errors.unauthenticated();
  }
}

export const inboundRoute = {
  method: 'POST',
  url: '/inbound/email',
  summary: 'Receive one raw mail. The bearer token is INBOUND_MAIL_TOKEN',
  access: 'public',
  streamsBody: true,
  // A mail server delivers its whole backlog at once, from one address.
  requestsPerMinute: Infinity,
  handler(context) {
    assertMailServer(context.settings, context.request);
    if (!context.body) {
      throw errors.invalidInput('Send the raw mail as message/rfc822');
    }
    return receiveMail(context, context.body);
  },
};
