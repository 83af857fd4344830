import assert from 'node:assert/strict';
import { waitForQueue } from './jobMonitor.js';

const RETRIES_PER_OUTAGE = 4;
const WRITES_BETWEEN_KILLS = 10;
const FLOWS_BETWEEN_OUTAGES = 4;

function listOutages(cluster, workload) {
  const { db, databaseProxy, processorProxy, smtp, disk } = cluster;
  const waitForRetries = () =>
    workload.waitForEvents('retry', RETRIES_PER_OUTAGE);

  return [
    { begin: databaseProxy.cut, end: databaseProxy.restore },
    { begin: databaseProxy.silence, end: databaseProxy.restore },
    { begin: processorProxy.cut, end: processorProxy.restore },
    { begin: disk.failWrites, end: disk.restore },
    {
      begin: smtp.stop,
      end: smtp.start,
      waitForEffect: () => waitForQueue(db, queue => queue.refusedCount > 0),
    },
  ].map(outage => ({ waitForEffect: waitForRetries, ...outage }));
}

/** Kills the servers in turn. A server that had exited by itself fails the run. */
export async function injectKills(cluster, workload, killCount) {
  for (let index = 0; index < killCount; index++) {
    await workload.waitForEvents('write', WRITES_BETWEEN_KILLS);
    const serverIndex = index % cluster.servers.length;
    const { signalCode } = await cluster.restartServer(serverIndex, 'SIGKILL');
    assert.equal(signalCode, 'SIGKILL');
  }
}

/** Holds each kind of outage until it has caused failures, then waits for the workload to recover. */
export async function injectOutages(cluster, workload) {
  for (const { begin, waitForEffect, end } of listOutages(cluster, workload)) {
    await begin();
    await waitForEffect();
    await end();
    await workload.waitForEvents('flow', FLOWS_BETWEEN_OUTAGES);
  }
}
