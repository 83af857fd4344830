import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { MINUTE_MS } from '@kelpie/rules/dates/duration';
import lodash from 'lodash';
import { createFileStore } from '../../../server/files/fileStore.js';
import { createApiClient } from '../../support/apiClient.js';
import { injectKills, injectOutages } from './injectFaults.js';
import { waitForQueue, watchJobLocks } from './jobMonitor.js';
import { startCluster } from './startCluster.js';
import { startWorkload } from './workload.js';

const FULL_RUN = { roundCount: 2, killsPerRound: 25, databaseParameters: {} };
const SHORT_RUN = {
  roundCount: 1,
  killsPerRound: 3,
  databaseParameters: {
    query_timeout: 3000,
    idle_in_transaction_session_timeout: 3000,
  },
};
const { roundCount, killsPerRound, databaseParameters } =
  process.env.FAULT_RUN === 'full' ? FULL_RUN : SHORT_RUN;

const listIds = records => records.map(record => record.id);

describe('after kills and outages under steady writes', () => {
  let cluster;
  let workload;
  let flows;
  let longestLockSeconds;
  const tickets = [];

  before(
    async () => {
      cluster = await startCluster(databaseParameters);
      workload = await startWorkload(cluster);
      const stopWatchingLocks = watchJobLocks(cluster.db);
      for (let round = 0; round < roundCount; round++) {
        await injectKills(cluster, workload, killsPerRound);
        await injectOutages(cluster, workload);
      }
      flows = await workload.stop();
      await waitForQueue(cluster.db, queue => queue.unfinishedCount === 0);
      longestLockSeconds = await stopWatchingLocks();

      const [{ url }] = cluster.servers;
      const admin = createApiClient(url, workload.admin.accessToken);
      for (const { ticketId } of flows) {
        tickets.push(await admin.get(`/tickets/${ticketId}`));
      }
    },
    { timeout: roundCount * (killsPerRound + 5) * MINUTE_MS },
  );
  after(() => cluster.close());

  test('both servers are healthy', async () => {
    for (const { url } of cluster.servers) {
      assert.deepEqual(await createApiClient(url).get('/health'), {
        status: 'ok',
      });
    }
  });

  test('each acknowledged ticket exists once', async () => {
    const rows = await cluster.db.selectFrom('tickets').select('id').execute();

    assert.deepEqual(listIds(rows).sort(), listIds(tickets).sort());
  });

  test('each acknowledged record is on its ticket once', context => {
    const storedIds = tickets.map(ticket => ({
      notes: listIds(ticket.notes),
      attachments: listIds(ticket.attachments),
      replies: listIds(ticket.messages.filter(({ kind }) => kind === 'reply')),
      timeEntries: listIds(ticket.timeEntries),
      invoices: listIds(ticket.invoices),
      payments: listIds(ticket.payments),
    }));

    assert.deepEqual(
      storedIds,
      flows.map(flow => flow.recordIds),
    );
    context.diagnostic(JSON.stringify(workload.counts));
  });

  test('each attachment has the bytes that were uploaded', async () => {
    const fileStore = await createFileStore(cluster.variables.FILES_DIR);

    for (const { attachment, fileContent } of flows) {
      assert.deepEqual(
        await fileStore.readFile(attachment.storageKey),
        fileContent,
      );
    }
  });

  test('invoice numbers have no gap or repeat', async () => {
    const { takenCount } = await cluster.db
      .selectFrom('documentCounters')
      .select(({ fn }) => fn.sum('lastNumber').as('takenCount'))
      .where('prefix', '=', 'INV')
      .executeTakeFirstOrThrow();

    assert.equal(takenCount, flows.length);
    assert.equal(lodash.uniqBy(flows, 'invoiceNumber').length, flows.length);
  });

  test('every invoice is paid', () => {
    const statuses = tickets.map(({ invoices: [invoice] }) => invoice.status);

    assert.deepEqual(new Set(statuses), new Set(['paid']));
  });

  test('the processor holds one payment for each card payment', () => {
    const references = tickets.flatMap(
      ({ payments: [payment] }) => payment.processorRef ?? [],
    );

    assert.deepEqual(
      listIds(cluster.processor.payments).sort(),
      references.sort(),
    );
  });

  // SMTP has no idempotency key: a fault just after delivery repeats the mail, with the same Message-ID.
  test('every outbound message reached the SMTP server', context => {
    const deliveryCounts = lodash.countBy(cluster.smtp.sentMails, 'messageId');
    const messages = tickets
      .flatMap(ticket => ticket.messages)
      .filter(message => message.direction === 'outbound');
    const countDeliveries = message =>
      deliveryCounts[message.providerMessageId];

    assert.deepEqual(
      messages.filter(
        message => message.sendState !== 'sent' || !countDeliveries(message),
      ),
      [],
    );
    context.diagnostic(
      `Messages by delivery count: ${JSON.stringify(lodash.countBy(messages, countDeliveries))}`,
    );
  });

  test('no interrupted job stayed locked for a minute', context => {
    context.diagnostic(`Longest lock: ${longestLockSeconds} s`);

    assert.ok(longestLockSeconds < 60);
  });
});
