import { getBusiness } from '../business/businessQueries.js';
import { reportError } from '../http/errorHandler.js';
import { renderPage } from './pageLayout.js';

export const HTML_TYPE = 'text/html; charset=utf-8';

const NOT_FOUND_CONTENT = {
  heading: 'This link doesn’t work',
  paragraphs: ['Check that you have the whole link, or ask us for a new one.'],
};

/** The response body of a page route. `content` is that of `renderPage`. */
export async function sendPage({ db, reply }, content) {
  const html = renderPage(await getBusiness(db), content);
  reply.type(HTML_TYPE);
  return html;
}

async function sendErrorPage(error, request, reply) {
  const { statusCode, message } = reportError(error, request);
  const { db } = request.routeOptions.config.services;
  // The page must also render while the database is unreachable.
  const business = await getBusiness(db).catch(() => ({ name: '' }));
  const content =
    statusCode === 404
      ? NOT_FOUND_CONTENT
      : { heading: 'That didn’t work', paragraphs: [message] };

  reply.code(statusCode).type(HTML_TYPE);
  return renderPage(business, content);
}

/** A public route that a customer opens in a browser, so its errors are pages too. */
export function definePageRoute({ fastifyOptions, ...route }) {
  return {
    ...route,
    access: 'public',
    fastifyOptions: { errorHandler: sendErrorPage, ...fastifyOptions },
  };
}
