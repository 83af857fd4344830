import { jest } from '@jest/globals';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import { selectDependentItems } from '../../../src/Controller/Outbox/failedItems';
import { SimulatedPhone } from './SimulatedPhone';
import { WorkLedger } from './WorkLedger';
import { ENVIRONMENT_EVENTS } from './environmentEvents';
import { createRandom } from './random';
import { USER_ACTIONS, drawTargets } from './userActions';

const NETWORK_FAULT_WEIGHTS = {
  none: 82,
  lostRequest: 3,
  lostResponse: 8,
  captivePortal: 1,
  internalError: 5,
  unavailable: 1,
};
const WRITE_FAULT_WEIGHTS = { none: 94, killBeforeWrite: 3, killAfterWrite: 3 };
const EVENT_WEIGHTS = mapValues(ENVIRONMENT_EVENTS, 'weight');

// A screen shows these errors, and doesn't say that the work is saved.
function ignoreDisplayedError(error) {
  if (!['RuleError', 'StorageError'].includes(error.name)) {
    throw error;
  }
}

/** Random work and faults on one phone for each of `accounts`. `admin` acts from the office. */
export class Simulation {
  random = createRandom();
  /** How often each action, event and fault was drawn. */
  counts = {};
  serial = 0;
  hasFaults = false;

  constructor({ server, admin, accounts }) {
    this.server = server;
    this.admin = admin;
    this.phones = accounts.map(account => this.createPhone(account));
  }

  get savedItems() {
    return this.phones.flatMap(phone => phone.ledger.items);
  }

  createPhone(account) {
    const phone = new SimulatedPhone(this.server, account);
    phone.ledger = new WorkLedger();
    phone.onStateChange = state => phone.ledger.recordState(state);
    phone.drawWriteFault = () => this.drawFault(WRITE_FAULT_WEIGHTS);
    phone.network.drawFault = () => this.drawFault(NETWORK_FAULT_WEIGHTS);
    return phone;
  }

  drawName(weights) {
    const name = this.random.drawKey(weights);
    this.counts[name] = (this.counts[name] ?? 0) + 1;
    return name;
  }

  drawFault(weights) {
    return this.hasFaults ? this.drawName(weights) : 'none';
  }

  /** A user who must sign in finds signal and frees some space first. */
  async openApp(phone) {
    if (!phone.app || phone.app.isKilled) {
      await phone.restartApp();
      phone.ledger.recordRestart(phone.state);
    }
    if (!phone.isSignedIn) {
      this.repairPhone(phone);
      await phone.signIn();
    }
  }

  repairPhone(phone) {
    phone.network.isConnected = true;
    phone.isDiskFull = false;
  }

  async runUserAction(context) {
    const { phone, failedItem } = context;
    const name = this.drawName(mapValues(USER_ACTIONS, () => 1));
    const action = USER_ACTIONS[name](context);
    if (!action) {
      return;
    }
    if (name === 'discardItem') {
      [failedItem, ...selectDependentItems(phone.state, failedItem)].forEach(
        item => phone.ledger.discardedIds.add(item.id),
      );
    }
    await phone.dispatch(action).catch(ignoreDisplayedError);
  }

  /** One user action, concurrent with one event. */
  async runStep() {
    const { server, admin, random } = this;
    const phone = random.drawElement(this.phones);
    jest.setSystemTime(Date.parse(server.clock.now()) + phone.clockOffsetMs);
    await this.openApp(phone);

    this.serial += 1;
    const userIds = this.phones.map(({ account }) => account.id);
    const context = {
      server,
      admin,
      random,
      phone,
      user: phone.account,
      serial: this.serial,
      marker: `step-${String(this.serial).padStart(6, '0')}`,
      assigneeId: random.drawElement([null, ...userIds]),
      ...drawTargets(phone, random),
    };

    this.hasFaults = true;
    await Promise.all([
      ENVIRONMENT_EVENTS[this.drawName(EVENT_WEIGHTS)].run(context),
      this.runUserAction(context),
    ]);
    await phone.network.waitUntilIdle();
    this.hasFaults = false;
  }

  /** Runs until `operationCount` operations were shown as saved, then syncs without faults. */
  async run(operationCount) {
    while (sumBy(this.phones, 'ledger.itemsById.size') < operationCount) {
      await this.runStep();
    }
    // The second pass pulls what the other phones sent in the first.
    for (const phone of [...this.phones, ...this.phones]) {
      this.repairPhone(phone);
      do {
        await this.openApp(phone);
        await phone.sync();
      } while (!phone.isSignedIn);
    }
  }
}
