import { createNotifications } from '../notifications/createNotifications.js';
import { listActiveUserIds } from '../users/userQueries.js';

/** Tells every admin, the one whose request led here included. */
export async function notifyCardProblem(context, ticket, { title, body }) {
  const adminIds = await listActiveUserIds(context.db, { role: 'admin' });
  await createNotifications({ ...context, user: undefined }, adminIds, {
    type: 'card_problem',
    ticketId: ticket.deleted ? undefined : ticket.id,
    title,
    body,
  });
}
