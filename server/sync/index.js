import {
  diffTicketRevisions,
  groupSyncDocuments,
  syncRequestSchema,
} from '@kelpie/rules/sync/sync';
import { computeSyncDigest } from '@kelpie/rules/sync/syncDigest';
import { listTicketDocuments } from '../tickets/ticketDocument.js';
import { loadChangedLists } from './syncLists.js';
import {
  listListRevisions,
  listTicketRevisions,
  listWorkingSetRevisions,
} from './syncQueries.js';

async function hasStaleCache({ db, user }, cached) {
  const cachedIds = Object.keys(cached);
  if (cachedIds.length === 0) {
    return false;
  }
  const tickets = await listTicketRevisions(db, cachedIds);
  const diff = diffTicketRevisions(user, tickets, { known: {}, cached });
  return diff.staleIds.length > 0 || diff.removedIds.length > 0;
}

async function compareDigest(context, { digest, cached = {} }) {
  const rows = [
    ...(await listWorkingSetRevisions(context.db, context.user)),
    ...(await listListRevisions(context.db)),
  ];
  const more =
    digest !== computeSyncDigest(rows.map(row => row.revision)) ||
    (await hasStaleCache(context, cached));
  return { changed: [], archived: [], removed: [], lists: {}, more };
}

async function compareRevisions(context, revisions) {
  const { db, user } = context;
  const { known = {}, cached = {}, knownLists = {} } = revisions;

  const heldIds = Object.keys({ ...known, ...cached });
  const tickets = [
    ...(await listWorkingSetRevisions(db, user)),
    ...(await listTicketRevisions(db, heldIds)),
  ];
  const diff = diffTicketRevisions(user, tickets, { known, cached });
  const documents = await listTicketDocuments(db, diff.staleIds);

  return {
    ...groupSyncDocuments(user, documents),
    removed: diff.removedIds,
    lists: await loadChangedLists(context, knownLists),
    more: diff.hasMore,
  };
}

export const syncFeature = {
  routes: [
    {
      method: 'POST',
      url: '/sync',
      summary: 'Get what differs from the revisions that a phone holds',
      access: 'user',
      managesTransaction: true,
      schema: { body: syncRequestSchema },
      fastifyOptions: { compress: { encodings: ['gzip'] } },
      handler(context) {
        const { digest, known } = context.body;
        return digest !== undefined && known === undefined
          ? compareDigest(context, context.body)
          : compareRevisions(context, context.body);
      },
    },
  ],
};
