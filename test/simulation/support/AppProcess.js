import mapValues from 'lodash/mapValues';
import { createStore } from '../../../src/Redux/createStore';

const ALLOCATING_METHODS = ['setMany', 'importFile'];
const WRITING_METHODS = [
  ...ALLOCATING_METHODS,
  'removeMany',
  'removeFile',
  'removeDirectory',
  'setRefreshToken',
  'clearRefreshToken',
];

const waitForever = () => new Promise(() => {});

/** One run of the app on `phone`. Once it is killed, none of its service calls starts or returns. */
export class AppProcess {
  isKilled = false;
  killed = new Promise(resolve => {
    this.resolveKilled = resolve;
  });

  constructor(phone) {
    const { config, httpAdapter, ...storageServices } = phone.services;
    this.phone = phone;
    this.store = createStore({
      config,
      httpAdapter: this.guardMethod(httpAdapter),
      ...mapValues(storageServices, service =>
        mapValues(service, (method, name) => this.guardMethod(method, name)),
      ),
    });
  }

  kill() {
    this.isKilled = true;
    this.resolveKilled();
  }

  /** Resolves when `action` has finished or the app has been killed. */
  dispatch(action) {
    return Promise.race([this.store.dispatch(action), this.killed]);
  }

  guardMethod(method, name) {
    return async (...args) => {
      const mayFail = !this.isKilled && WRITING_METHODS.includes(name);
      const fault = mayFail ? this.phone.drawWriteFault() : 'none';

      await this.haltIfKilled(fault === 'killBeforeWrite');
      try {
        if (this.phone.isDiskFull && ALLOCATING_METHODS.includes(name)) {
          throw new Error('ENOSPC');
        }
        return await method(...args);
      } finally {
        await this.haltIfKilled(fault === 'killAfterWrite');
      }
    };
  }

  async haltIfKilled(shouldKill) {
    if (shouldKill) {
      this.kill();
    }
    if (this.isKilled) {
      await waitForever();
    }
  }
}
