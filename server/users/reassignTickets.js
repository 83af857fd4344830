import { formatCount } from '@kelpie/rules/formatCount';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { assertAssignable } from '../tickets/assignee.js';
import { buildChangeEvents, insertEvents } from '../tickets/ticketEvents.js';
import { moveUnclosedTickets } from './userQueries.js';

async function reportReassignment(context, fromUser, assigneeId, ticketCount) {
  const countText = formatCount(ticketCount, 'ticket');

  await recordAuditEvent(
    context,
    'account',
    `${assigneeId ? 'Reassigned' : 'Unassigned'} ${countText} from ${fromUser.name}`,
  );
  if (assigneeId) {
    await createNotifications(context, [assigneeId], {
      type: 'tickets_reassigned',
      title: `${countText} assigned to you`,
      body: `${context.user.name} gave you ${fromUser.name}’s work.`,
    });
  }
}

/**
 * Gives every unclosed ticket of `fromUser` to `assigneeId`, or to nobody when
 * that is null, with one notification for them all. Resolves to their count.
 */
export async function reassignTickets(context, fromUser, assigneeId) {
  if (assigneeId) {
    await assertAssignable(context.db, assigneeId);
  }
  const tickets = await moveUnclosedTickets(context, fromUser.id, assigneeId);

  if (tickets.length > 0) {
    const events = tickets.flatMap(ticket =>
      buildChangeEvents({ ...ticket, assigneeId: fromUser.id }, ticket),
    );
    await insertEvents(context, events);
    await reportReassignment(context, fromUser, assigneeId, tickets.length);
  }
  return tickets.length;
}
