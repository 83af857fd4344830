import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { systemClock } from '../../../server/systemClock.js';
import { createApiClient } from '../../support/apiClient.js';
import { setUpBusiness } from '../../support/billingFixtures.js';
import { createSignedInUser } from '../../support/testServer.js';
import { runTicketFlow } from './ticketFlow.js';

const CLIENT_COUNT = 4;
const RETRY_DELAY_MS = 100;
// Keeps the rate of mail below what the job workers can send.
const WRITE_INTERVAL_MS = 50;

/** Like a phone behind a load balancer: it repeats a write, with one Idempotency-Key, until it is acknowledged. */
function createRetryingClient({ servers }, user, events) {
  let requestCount = 0;

  const createWrite = method => async (path, body, headers) => {
    const key = randomUUID();
    await delay(WRITE_INTERVAL_MS);
    for (;;) {
      const { url } = servers[requestCount++ % servers.length];
      const response = await createApiClient(url, user.accessToken)
        .request(method, path, body, { 'idempotency-key': key, ...headers })
        .catch(() => null);
      if (response?.status === 200) {
        events.emit('write');
        return response.body;
      }
      assert.ok(
        !response || [429, 503].includes(response.status),
        `${method} ${path} answered ${response?.status}: ${response?.body.message}`,
      );
      events.emit('retry');
      await delay(RETRY_DELAY_MS, undefined, { ref: false });
    }
  };

  return {
    id: user.id,
    post: createWrite('POST'),
    put: createWrite('PUT'),
    patch: createWrite('PATCH'),
  };
}

/** Runs ticket flows on `cluster` from several clients, until `stop()` resolves to their results. */
export async function startWorkload(cluster) {
  const createUser = fields =>
    createSignedInUser(
      {
        url: cluster.servers[0].url,
        services: { db: cluster.db, clock: systemClock },
      },
      fields,
    );
  const admin = await createUser({ role: 'admin' });
  await setUpBusiness(admin);

  const events = new EventEmitter();
  const counts = { write: 0, retry: 0, flow: 0 };
  for (const name of Object.keys(counts)) {
    events.on(name, () => counts[name]++);
  }
  const flows = [];
  let isStopping = false;

  async function runClient(index) {
    const client = createRetryingClient(cluster, await createUser(), events);
    const paymentMethod = index % 2 === 0 ? 'cash' : 'card';
    while (!isStopping) {
      flows.push(await runTicketFlow(cluster, client, paymentMethod));
      events.emit('flow');
    }
  }
  const running = Promise.all(
    Array.from({ length: CLIENT_COUNT }, (_, index) => runClient(index)),
  );

  return {
    admin,
    counts,
    /** Resolves after `count` more of the event 'write', 'retry' or 'flow'. */
    async waitForEvents(name, count) {
      const targetCount = counts[name] + count;
      while (counts[name] < targetCount) {
        await Promise.race([once(events, name), running]);
      }
    },
    async stop() {
      isStopping = true;
      await running;
      return flows;
    },
  };
}
