import { startUploadCleanup } from '../../../src/Controller/Files/uploads';
import { restoreSession } from '../../../src/Controller/Session/sessionLifecycle';
import { verifySignInCode } from '../../../src/Controller/Session/signIn';
import {
  sendUploads,
  synchronize,
} from '../../../src/Controller/Sync/synchronize';
import { selectSessionStatus } from '../../../src/Redux/selectors';
import { createMemoryServices } from '../../support/memoryServices';
import { AppProcess } from './AppProcess';
import { SimulatedNetwork } from './SimulatedNetwork';

const { requestCode } = global.serverSupport;

/**
 * The app's real store, outbox and sync, without screens or the scheduler, on
 * storage that outlives a restart. `account` comes from `createAccount`.
 */
export class SimulatedPhone {
  isDiskFull = false;
  clockOffsetMs = 0;
  /** Returns 'killBeforeWrite', 'killAfterWrite' or 'none'. */
  drawWriteFault = () => 'none';
  /** Called with every new Redux state. */
  onStateChange = () => {};

  constructor(server, account) {
    this.account = account;
    this.network = new SimulatedNetwork(server);
    this.services = createMemoryServices(config =>
      this.network.sendRequest(config),
    );
  }

  get state() {
    return this.app.store.getState();
  }

  get isSignedIn() {
    return selectSessionStatus(this.state) === 'signedIn';
  }

  dispatch(action) {
    return this.app.dispatch(action);
  }

  async restartApp() {
    this.app?.kill();
    this.app = new AppProcess(this);
    this.app.store.subscribe(() => this.onStateChange(this.state));
    await this.dispatch(restoreSession());
    if (this.isSignedIn) {
      await this.dispatch(startUploadCleanup());
    }
  }

  async signIn() {
    const challenge = await requestCode(this.network.server, this.account);
    await this.dispatch(verifySignInCode(challenge));
  }

  async sync() {
    await this.dispatch(synchronize());
    await this.dispatch(sendUploads());
  }
}
