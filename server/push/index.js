import { RuleError } from '@kelpie/rules/RuleError';
import { idSchema } from '@kelpie/rules/fields';
import { z } from 'zod';
import { startPushHub } from './pushHub.js';

export const pushFeature = {
  routes: [
    {
      method: 'GET',
      url: '/push',
      summary: 'Open the WebSocket that delivers notifications and nudges',
      access: 'user',
      requestsPerMinute: 600,
      schema: { querystring: z.object({ pushToken: idSchema.optional() }) },
      fastifyOptions: {
        wsHandler(socket, { session, query, routeOptions }) {
          const { pushHub } = routeOptions.config.services;
          const pushToken = query.pushToken ?? session.id;
          return pushHub.acceptSocket(socket, session, pushToken);
        },
      },
      handler() {
        throw new RuleError(
          'upgrade_required',
          'Open this address as a WebSocket',
          426,
        );
      },
    },
  ],

  async start(services) {
    const pushHub = await startPushHub(services);
    return { services: { pushHub }, stop: pushHub.stop };
  },
};
