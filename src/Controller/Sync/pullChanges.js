import { isInWorkingSet } from '@kelpie/rules/permissions';
import { computeSyncDigest } from '@kelpie/rules/sync/syncDigest';
import { fetchTicket, postSync } from '../../API/SyncAPI';
import { listSlice } from '../../Redux/recordSlices';
import { selectCurrentUser, selectHasSynced } from '../../Redux/selectors';
import { changeRecoverableRecords } from '../recordWrites';
import { STALE_REVISION, storeTickets } from './ticketCache';

// Up to this many single fetches cost less than uploading every held revision.
const MAX_SINGLE_FETCH_COUNT = 3;

function getHeldRevisions(state) {
  const user = selectCurrentUser(state);
  const revisions = { known: {}, cached: {}, knownLists: {} };

  for (const ticket of Object.values(state.ticket)) {
    const group = isInWorkingSet(user, ticket) ? 'known' : 'cached';
    revisions[group][ticket.id] = ticket.revision;
  }
  for (const [name, list] of Object.entries(state.list)) {
    revisions.knownLists[name] = list.revision;
  }
  return revisions;
}

async function hasServerChanges(client, state) {
  const { known, cached, knownLists } = getHeldRevisions(state);
  const digest = computeSyncDigest([
    ...Object.values(known),
    ...Object.values(knownLists),
  ]);
  const { more } = await postSync(client, { digest, cached });
  return more;
}

/** Stores the server's version of one ticket, or drops a ticket that is now hidden. */
export const pullTicket = (session, ticketId) => async dispatch => {
  const ticket = await fetchTicket(session.client, ticketId);
  await dispatch(storeTickets(session, ticket ? [ticket] : [], [ticketId]));
};

/** Makes the cache equal to the server. The caller holds the sync lock. */
export const pullChanges = session => async (dispatch, getState) => {
  const staleTickets = Object.values(getState().ticket).filter(
    ticket => ticket.revision === STALE_REVISION,
  );
  if (staleTickets.length <= MAX_SINGLE_FETCH_COUNT) {
    for (const ticket of staleTickets) {
      await dispatch(pullTicket(session, ticket.id));
    }
  }

  let hasMore =
    !selectHasSynced(getState()) ||
    (await hasServerChanges(session.client, getState()));

  while (hasMore) {
    const { changed, archived, removed, lists, more } = await postSync(
      session.client,
      getHeldRevisions(getState()),
    );
    await dispatch(storeTickets(session, [...changed, ...archived], removed));
    if (Object.keys(lists).length > 0) {
      await dispatch(
        changeRecoverableRecords(session, listSlice, { saved: lists }),
      );
    }
    hasMore = more;
  }
};
