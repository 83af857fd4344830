import { idParamsSchema } from '@kelpie/rules/fields';
import { savedReplySchema } from '@kelpie/rules/mail/savedReplies';
import { RuleError } from '@kelpie/rules/RuleError';
import { buildList } from '../database/pagination.js';
import { errors } from '../errors.js';
import { sanitizeReplyBody } from './sanitizeReplyBody.js';
import {
  deleteSavedReply,
  insertSavedReply,
  listSavedReplies,
  updateSavedReply,
} from './savedReplyQueries.js';

// Every phone holds the whole list.
const MAX_SAVED_REPLY_COUNT = 100;

export const savedReplyRoutes = [
  {
    method: 'GET',
    url: '/saved-replies',
    summary: 'List the saved replies',
    access: 'user',
    handler: async ({ db }) => buildList(await listSavedReplies(db)),
  },
  {
    method: 'POST',
    url: '/saved-replies',
    summary: 'Add a saved reply',
    access: 'admin',
    schema: { body: savedReplySchema },
    async handler({ db, body }) {
      const savedReplies = await listSavedReplies(db);
      if (savedReplies.length >= MAX_SAVED_REPLY_COUNT) {
        throw new RuleError(
          'too_many_saved_replies',
          `You can keep ${MAX_SAVED_REPLY_COUNT} saved replies. Delete one first`,
        );
      }
      return insertSavedReply(db, {
        ...body,
        bodyHtml: sanitizeReplyBody(body.bodyHtml),
      });
    },
  },
  {
    method: 'PUT',
    url: '/saved-replies/:id',
    summary: 'Change a saved reply',
    access: 'admin',
    schema: {
      params: idParamsSchema,
      body: savedReplySchema.omit({ id: true }),
    },
    async handler({ db, params, body }) {
      const savedReply = await updateSavedReply(db, params.id, {
        title: body.title,
        bodyHtml: sanitizeReplyBody(body.bodyHtml),
      });
      if (!savedReply) {
        throw errors.notFound('saved reply');
      }
      return savedReply;
    },
  },
  {
    method: 'DELETE',
    url: '/saved-replies/:id',
    summary: 'Delete a saved reply',
    access: 'admin',
    schema: { params: idParamsSchema },
    handler: ({ db, params }) => deleteSavedReply(db, params.id),
  },
];
