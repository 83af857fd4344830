import { idParamsSchema } from '@kelpie/rules/fields';
import {
  newUserSchema,
  reassignmentSchema,
  userEditSchema,
} from '@kelpie/rules/users/userSchemas';
import { resetPassword } from '../auth/credentials.js';
import { liftLockout } from '../auth/lockout.js';
import { buildList } from '../database/pagination.js';
import { createUser } from './createUser.js';
import { editUser } from './editUser.js';
import { reassignTickets } from './reassignTickets.js';
import { getManagedUser } from './userAccess.js';
import { getUserDocument, listUserDocuments } from './userDocument.js';

export const userFeature = {
  routes: [
    {
      method: 'GET',
      url: '/users',
      summary: 'List every user',
      access: 'admin',
      handler: async context => buildList(await listUserDocuments(context)),
    },
    {
      method: 'POST',
      url: '/users',
      summary: 'Create a user with a temporary password',
      access: 'admin',
      secretFields: ['temporaryPassword'],
      requestsPerMinute: 600,
      schema: { body: newUserSchema },
      handler: context => createUser(context, context.body),
    },
    {
      method: 'GET',
      url: '/users/:id',
      summary: 'Get your own account or, as an admin, any account',
      access: 'user',
      schema: { params: idParamsSchema },
      async handler(context) {
        const user = await getManagedUser(context, context.params.id);
        return getUserDocument(context, user.id);
      },
    },
    {
      method: 'PATCH',
      url: '/users/:id',
      summary: 'Change your own signature or, as an admin, any account',
      access: 'user',
      schema: { params: idParamsSchema, body: userEditSchema },
      async handler(context) {
        await editUser(context, context.params.id, context.body);
        return getUserDocument(context, context.params.id);
      },
    },
    {
      method: 'POST',
      url: '/users/:id/reset-password',
      summary: 'Give a user a temporary password and sign them out everywhere',
      access: 'admin',
      secretFields: ['temporaryPassword'],
      requestsPerMinute: 600,
      schema: { params: idParamsSchema },
      async handler(context) {
        const user = await getManagedUser(context, context.params.id);
        return { temporaryPassword: await resetPassword(context, user) };
      },
    },
    {
      method: 'POST',
      url: '/users/:id/unlock',
      summary: 'Lift the lock that follows five failed sign-in attempts',
      access: 'admin',
      schema: { params: idParamsSchema },
      async handler(context) {
        const user = await getManagedUser(context, context.params.id);
        await liftLockout(context, user);
        return getUserDocument(context, user.id);
      },
    },
    {
      method: 'POST',
      url: '/users/:id/reassign-tickets',
      summary: 'Give a user’s unclosed tickets to another user, or to nobody',
      access: 'admin',
      schema: { params: idParamsSchema, body: reassignmentSchema },
      async handler(context) {
        const user = await getManagedUser(context, context.params.id);
        const { assigneeId } = context.body;
        return {
          ticketCount: await reassignTickets(context, user, assigneeId),
        };
      },
    },
  ],
};
