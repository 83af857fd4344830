import { idSchema, instantSchema } from '@kelpie/rules/fields';
import {
  markReadSchema,
  togglesSchema,
} from '@kelpie/rules/notifications/notificationSchemas';
import { z } from 'zod';
import {
  buildList,
  buildPage,
  decodeCursor,
  pageQuerySchema,
} from '../database/pagination.js';
import { createNotifications } from './createNotifications.js';
import {
  listNotifications,
  listUnreadNotifications,
  markNotificationsRead,
} from './notificationQueries.js';
import { getToggles, saveToggle } from './toggleQueries.js';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

async function getUnreadList({ db, user }) {
  return buildList(await listUnreadNotifications(db, user));
}

export const notificationRoutes = [
  {
    method: 'GET',
    url: '/notifications',
    summary: 'List your notifications, newest first',
    access: 'user',
    schema: {
      querystring: pageQuerySchema,
    },
    async handler({ db, user, query }) {
      const lastKey = query.cursor
        ? decodeCursor(query.cursor, sortKeySchema)
        : undefined;
      const rows = await listNotifications(db, user, lastKey);
      return buildPage(rows, row => [row.createdAt, row.id]);
    },
  },
  {
    method: 'GET',
    url: '/notifications/unread',
    summary: 'List the id and ticket of your newest unread notifications',
    access: 'user',
    handler: getUnreadList,
  },
  {
    method: 'POST',
    url: '/notifications/read',
    summary: 'Mark notifications as read, and list those still unread',
    access: 'user',
    schema: { body: markReadSchema },
    async handler(context) {
      await markNotificationsRead(context, context.body.ids);
      return getUnreadList(context);
    },
  },
  {
    method: 'GET',
    url: '/notifications/toggles',
    summary: 'Get which notifications you receive',
    access: 'user',
    handler: ({ db, user }) => getToggles(db, user.id),
  },
  {
    method: 'PATCH',
    url: '/notifications/toggles',
    summary: 'Choose which notifications you receive',
    access: 'user',
    schema: { body: togglesSchema },
    async handler({ db, user, body }) {
      for (const [toggleName, isEnabled] of Object.entries(body)) {
        await saveToggle(db, user.id, toggleName, isEnabled);
      }
      return getToggles(db, user.id);
    },
  },
  {
    method: 'POST',
    url: '/notifications/test',
    summary: 'Send a test notification to your own devices',
    access: 'user',
    requestsPerMinute: 20,
    async handler({ db, user, now }) {
      // The context omits `user`, who would be skipped as the one who acted.
      await createNotifications({ db, now }, [user.id], {
        type: 'test',
        title: 'Test notification',
        body: 'Kelpie can reach this phone.',
      });
      return {};
    },
  },
];
