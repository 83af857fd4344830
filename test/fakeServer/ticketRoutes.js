import { isInWorkingSet } from '@kelpie/rules/permissions';
import {
  diffTicketRevisions,
  groupSyncDocuments,
  syncRequestSchema,
} from '@kelpie/rules/sync/sync';
import { computeSyncDigest } from '@kelpie/rules/sync/syncDigest';
import { getTicketChanges } from '@kelpie/rules/tickets/ticketEdit';
import { createListFilter } from '@kelpie/rules/tickets/ticketList';
import { compareTickets } from '@kelpie/rules/tickets/ticketPriority';
import {
  newTicketSchema,
  ticketEditSchema,
  ticketIdsSchema,
  ticketListQuerySchema,
} from '@kelpie/rules/tickets/ticketSchemas';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';

const CARD_FIELDS = [
  'id',
  'number',
  'subject',
  'status',
  'priority',
  'assigneeId',
  'suburb',
  'scheduledStart',
];

export function buildCard(ticket, extraFields) {
  return {
    ...pick(ticket, [...CARD_FIELDS, ...extraFields]),
    customerName: ticket.customer.name,
  };
}

function syncPhone({ db, user, input }) {
  const { digest, known = {}, cached = {}, knownLists = {} } = input;
  const values = {
    profile: user,
    colleagues: db.users.map(colleague =>
      pick(colleague, ['id', 'name', 'active']),
    ),
    business: db.business,
  };
  const lists = mapValues(values, value => ({
    revision: db.listRevision,
    value,
  }));
  const workingSet = db.tickets.filter(ticket => isInWorkingSet(user, ticket));
  const heldTickets = db.tickets.filter(
    ({ id }) => id in known || id in cached,
  );

  if (digest) {
    const revisions = [...workingSet, ...Object.values(lists)].map(
      ({ revision }) => revision,
    );
    return {
      more:
        digest !== computeSyncDigest(revisions) ||
        heldTickets.some(({ id, revision }) => cached[id] !== revision),
    };
  }
  const diff = diffTicketRevisions(user, [...workingSet, ...heldTickets], {
    known,
    cached,
  });
  return {
    ...groupSyncDocuments(
      user,
      db.tickets.filter(({ id }) => diff.staleIds.includes(id)),
    ),
    removed: diff.removedIds,
    lists: pickBy(lists, (list, name) => list.revision !== knownLists[name]),
    more: diff.hasMore,
  };
}

export const ticketRoutes = {
  'POST /sync': { schema: syncRequestSchema, handler: syncPhone },

  'GET /tickets': {
    schema: ticketListQuerySchema,
    handler: ({ db, user, input }) => ({
      items: db
        .listVisibleTickets(user)
        .filter(createListFilter(user, input))
        .sort(compareTickets)
        .map(ticket => buildCard(ticket, ['lastActivityAt', 'customerId'])),
      nextCursor: null,
    }),
  },

  'POST /tickets': {
    schema: newTicketSchema,
    handler: ({ db, input }) => db.insertTicket(input),
  },

  'GET /tickets/:ticketId': {
    handler: ({ db, user, ticketId }) => db.getVisibleTicket(user, ticketId),
  },

  'PATCH /tickets/:ticketId': {
    schema: ticketEditSchema,
    handler({ db, user, ticketId, input }) {
      const ticket = db.getVisibleTicket(user, ticketId);
      return db.updateTicket(ticket, getTicketChanges(user, ticket, input));
    },
  },

  'POST /tickets/delete/preview': {
    access: 'admin',
    schema: ticketIdsSchema,
    handler({ db, input }) {
      const tickets = db.tickets.filter(({ id }) => input.ids.includes(id));
      const hasRecords = section =>
        tickets.some(ticket => ticket[section].length > 0);
      return {
        hasTime: hasRecords('timeEntries'),
        hasMoney: hasRecords('invoices') || hasRecords('payments'),
      };
    },
  },

  'POST /tickets/delete': {
    access: 'admin',
    schema: ticketIdsSchema,
    handler({ db, input }) {
      const tickets = db.tickets.filter(({ id }) => input.ids.includes(id));
      tickets.forEach(ticket => db.updateTicket(ticket, { deleted: true }));
      return { ids: tickets.map(ticket => ticket.id) };
    },
  },
};
