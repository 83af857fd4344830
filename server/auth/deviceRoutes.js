import { idParamsSchema, idSchema } from '@kelpie/rules/fields';
import { getDeviceLabel } from '@kelpie/rules/users/userLabels';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { buildList } from '../database/pagination.js';
import { errors } from '../errors.js';
import { getManagedUser } from '../users/userAccess.js';
import { endSession, listSessions } from './sessionQueries.js';

export const deviceRoutes = [
  {
    method: 'GET',
    url: '/users/:id/sessions',
    summary: 'List the devices that a user is signed in on',
    access: 'user',
    schema: { params: idParamsSchema },
    async handler(context) {
      const owner = await getManagedUser(context, context.params.id);
      const sessions = await listSessions(context, owner.id);

      return buildList(
        sessions.map(session => ({
          ...session,
          isCurrent: session.id === context.request.session.id,
        })),
      );
    },
  },
  {
    method: 'DELETE',
    url: '/users/:id/sessions/:sessionId',
    summary: 'Sign a device out',
    access: 'user',
    schema: { params: idParamsSchema.extend({ sessionId: idSchema }) },
    async handler(context) {
      const { id: userId, sessionId } = context.params;
      const owner = await getManagedUser(context, userId);

      const session = await endSession(context, { userId, sessionId });
      if (!session) {
        throw errors.notFound('device');
      }
      await recordAuditEvent(
        context,
        'sign_in',
        `Signed ${owner.name} out on ${getDeviceLabel(session)}`,
      );
    },
  },
];
