import { getBusiness } from '../business/businessQueries.js';
import { listSavedReplies } from '../messages/savedReplyQueries.js';
import { listPriceItems } from '../parts/priceItemQueries.js';
import { findUser, listColleagues } from '../users/userQueries.js';
import { listListRevisions } from './syncQueries.js';

/**
 * The data that offline screens need besides tickets. A migration gives each
 * name its revision with `call track_list(name, table)`.
 */
const LIST_LOADERS = {
  profile: ({ db, user }) => findUser(db, user.id),
  colleagues: ({ db }) => listColleagues(db),
  business: ({ db }) => getBusiness(db),
  savedReplies: ({ db }) => listSavedReplies(db),
  priceItems: ({ db }) => listPriceItems(db),
};

/** `{ name: { revision, value } }` for each list whose revision is not in `knownLists`. */
export async function loadChangedLists(context, knownLists) {
  const lists = {};
  // The revision is read first: if the value changes next, the next sync resends it.
  for (const { name, revision } of await listListRevisions(context.db)) {
    if (knownLists[name] !== revision) {
      lists[name] = { revision, value: await LIST_LOADERS[name](context) };
    }
  }
  return lists;
}
