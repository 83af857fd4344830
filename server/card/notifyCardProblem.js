import { notifyAdmins } from '../notifications/createNotifications.js';

/** Tells every admin, the one whose request led here included. */
export async function notifyCardProblem(context, ticket, { title, body }) {
  await notifyAdmins(
    { ...context, user: undefined },
    {
      type: 'card_problem',
      ticketId: ticket.deleted ? undefined : ticket.id,
      title,
      body,
    },
  );
}
