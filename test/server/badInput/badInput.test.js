import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import lodash from 'lodash';
import { routes } from '../../../server/features.js';
import { createLogger } from '../../../server/logger.js';
import { startServerWithProcessor } from '../../support/cardFixtures.js';
import { damagedMailArbitrary } from '../../support/damageArbitraries.js';
import { deliverRawMail } from '../../support/mailFixtures.js';
import { fc } from '../../support/property.js';
import {
  accessTable,
  prepareRequest,
  sendRequest,
} from '../access/accessTable.js';
import { mutateRequest } from './mutateRequest.js';
import { buildMutations } from './mutations.js';
import { startWriteLog } from './writeLog.js';

const RANDOM_INPUT_COUNT = Number(process.env.RANDOM_INPUT_COUNT ?? 8);
const HANG_TIMEOUT_MS = 30_000;
// These record attempts and work in progress, so they also change around a refusal.
const BOOKKEEPING_TABLES = [
  'sign_in_failures',
  'audit_events',
  'sessions',
  'pending_files',
  'ticket_changes',
];

const errorLogs = [];
const server = await startServerWithProcessor({
  logger: createLogger('error', { write: line => errorLogs.push(line) }),
});
after(() => server.close());
const takeChangedTables = await startWriteLog(server.db);

const assertNoErrorLogged = () => assert.deepEqual(errorLogs.splice(0), []);

/** A valid request for `row`, from new users, whose rate limits are unspent. */
async function prepareScenario(row) {
  const admin = await server.createUser({ role: 'admin' });
  const assignee = await server.createUser();
  const actors = { server, admin, assignee, caller: admin };
  const { ticket, ...request } = await prepareRequest(row, actors);
  await takeChangedTables();

  const ids = {
    ticketId: ticket.id,
    customerId: ticket.customerId,
    userId: assignee.id,
  };
  return { admin, request, ids, isUsed: false };
}

/** Asserts that the mutated request is accepted, or refused with no change. Resolves to its status. */
async function checkMutations(row, scenario, mutations) {
  const { admin, request, ids } = scenario;
  const mutatedRequest = mutateRequest(request, mutations, ids);

  const { status } = await sendRequest(admin, row, mutatedRequest);

  const changedTables = lodash.difference(
    await takeChangedTables(),
    BOOKKEEPING_TABLES,
  );
  assertNoErrorLogged();
  assert.ok(status < 500, `status ${status}`);
  if (status >= 400) {
    assert.deepEqual(changedTables, []);
  }
  scenario.isUsed ||= changedTables.length > 0 || [423, 429].includes(status);
  return status;
}

// A scenario is costly, so it is kept until its earlier use may be the cause of a refusal.
function createRouteCheck(row) {
  let scenario;

  return async mutations => {
    scenario ??= await prepareScenario(row);
    const status = await checkMutations(row, scenario, mutations);
    if (status > 400 && scenario.isUsed) {
      scenario = await prepareScenario(row);
      await checkMutations(row, scenario, mutations);
    }
  };
}

// Reads come last, so that they meet the extreme values that writes accepted.
for (const route of lodash.sortBy(routes, ({ method }) => method === 'GET')) {
  const name = `${route.method} ${route.url}`;

  test(`${name} accepts bad input whole or refuses it with no change`, async context => {
    const row = accessTable.find(candidate => candidate.route === name);
    const { examples, arbitrary } = buildMutations(route);
    const numRuns = examples.length + RANDOM_INPUT_COUNT;

    await fc.assert(fc.asyncProperty(arbitrary, createRouteCheck(row)), {
      examples: examples.map(mutations => [mutations]),
      numRuns,
      // Routes with the same fields would otherwise get the same inputs.
      seed: fc.readConfigureGlobal().seed + routes.indexOf(route),
      unbiased: true,
      timeout: HANG_TIMEOUT_MS,
      endOnFailure: true,
    });
    context.diagnostic(`${numRuns} inputs`);
  });
}

test('damaged mail is filed or set aside, without an error', async () => {
  await fc.assert(
    fc.asyncProperty(damagedMailArbitrary, async rawMail => {
      await deliverRawMail(server, rawMail);
      assertNoErrorLogged();
    }),
    {
      numRuns: 8 * RANDOM_INPUT_COUNT,
      timeout: HANG_TIMEOUT_MS,
      endOnFailure: true,
    },
  );
});

test('the jobs that accepted input queued run without an error', async () => {
  await server.runJobs();

  assertNoErrorLogged();
});
