import { DAY_MS, HOUR_MS } from '@kelpie/rules/dates/duration';
import {
  sendUploads,
  synchronize,
} from '../../../src/Controller/Sync/synchronize';

/** What happens to a phone besides its user's work. */
export const ENVIRONMENT_EVENTS = {
  sync: { weight: 30, run: ({ phone }) => phone.sync() },

  runBothLanes: {
    weight: 10,
    run: ({ phone }) =>
      Promise.all([
        phone.dispatch(sendUploads()),
        phone.dispatch(synchronize()),
      ]),
  },

  changeSignal: {
    weight: 8,
    run({ phone, random }) {
      phone.network.isConnected = random.drawElement([true, false]);
    },
  },

  changeFreeSpace: {
    weight: 12,
    run({ phone, random }) {
      phone.isDiskFull = !phone.isDiskFull && random.drawInteger(8) === 0;
    },
  },

  setWrongClock: {
    weight: 4,
    run({ phone, random }) {
      phone.clockOffsetMs = (random.drawInteger(801) - 400) * DAY_MS;
    },
  },

  expireAccessTokens: {
    weight: 4,
    run: ({ server }) => server.clock.advance(HOUR_MS),
  },

  revokeSignIn: {
    weight: 1,
    run: ({ server, phone }) =>
      server.db
        .deleteFrom('sessions')
        .where('userId', '=', phone.account.id)
        .execute(),
  },

  // These two are refused for a ticket that has not reached the server.
  reassignTicket: {
    weight: 6,
    run: ({ admin, ticket, assigneeId }) =>
      ticket && admin.request('PATCH', `/tickets/${ticket.id}`, { assigneeId }),
  },

  deleteTicket: {
    weight: 3,
    run: ({ admin, ticket }) =>
      ticket && admin.request('POST', '/tickets/delete', { ids: [ticket.id] }),
  },
};
