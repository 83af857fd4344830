import { idParamsSchema } from '@kelpie/rules/fields';
import { TICKET_LINK_PREFIX } from '@kelpie/rules/notifications/notifications';
import { renderLink, renderPage } from '../pages/pageLayout.js';
import { HTML_TYPE } from '../pages/pageRoute.js';

const PATH_PREFIX = '/open/tickets/';

/** Mail apps drop a link with a custom scheme, so an email links to this https page. */
export function buildTicketLink({ publicUrl }, ticketId) {
  return publicUrl + PATH_PREFIX + ticketId;
}

// The page is public, so it reads nothing: it is the same whether or not the ticket exists.
export const ticketLinkRoute = {
  method: 'GET',
  url: `${PATH_PREFIX}:id`,
  summary: 'Show a page that opens a ticket in the app',
  access: 'public',
  schema: { params: idParamsSchema },
  handler({ params, reply }) {
    const url = TICKET_LINK_PREFIX + params.id;
    const content = {
      heading: 'Open this ticket',
      html: renderLink('Open in Kelpie', url),
      footnotes: ['This works on a phone that has the Kelpie app.'],
    };

    reply.type(HTML_TYPE).header('refresh', `0; url=${url}`);
    return renderPage({ name: 'Kelpie' }, content);
  },
};
