import { jest } from '@jest/globals';
import {
  requestSignInCode,
  verifySignInCode,
} from '../../../src/Controller/Session/signIn';
import { launchApp } from '../../../src/Controller/launchApp';
import { createMemoryServices } from '../../support/memoryServices';

export const PASSWORD = 'screen test password';

const createSubscribe = () => jest.fn(() => () => {});

function createServices(httpAdapter) {
  const memoryServices = createMemoryServices(httpAdapter);
  return {
    ...memoryServices,
    files: {
      ...memoryServices.files,
      downloadFile: jest.fn(),
      openFile: jest.fn(),
      shareFile: jest.fn(),
    },
    connectivity: { subscribe: createSubscribe() },
    push: {
      register: () => ({ reconnect() {}, unregister() {} }),
      onMessage: createSubscribe(),
      onOpen: createSubscribe(),
    },
    notifier: {
      hasPermission: jest.fn(async () => true),
      openSettings: jest.fn(),
    },
    camera: {
      requestPermission: jest.fn(async () => 'granted'),
      hasPermission: jest.fn(async () => true),
      openSettings: jest.fn(),
      Preview: 'CameraPreview',
    },
    photoLibrary: { pickPhotos: jest.fn(async () => []) },
    documentPicker: { pickFiles: jest.fn(async () => []) },
    DateTimePicker: 'DateTimePicker',
    RichEditor: 'RichEditor',
  };
}

/** Runs everything that doesn't wait for a fake timer. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** The app without its screens, on a fake `server`. It needs Jest's fake timers. */
export class TestPhone {
  constructor(server) {
    this.server = server;
    this.httpAdapter = jest.fn(server.httpAdapter);
    this.services = createServices(this.httpAdapter);
  }

  get state() {
    return this.app.store.getState();
  }

  async dispatch(action) {
    const result = await this.app.store.dispatch(action);
    await flushPromises();
    return result;
  }

  async restartApp() {
    this.app?.stop();
    this.app = launchApp(this.services);
    await flushPromises();
  }

  async signIn({ email }) {
    const challengeId = await this.dispatch(
      requestSignInCode({ email, password: PASSWORD }),
    );
    const { code } = this.server.db.challenges.at(-1);
    await this.dispatch(verifySignInCode({ challengeId, code }));
  }

  async setConnected(isConnected) {
    if (isConnected) {
      this.httpAdapter.mockImplementation(this.server.httpAdapter);
    } else {
      this.httpAdapter.mockRejectedValue(new Error('Network Error'));
    }
    const [, listener] = this.services.connectivity.subscribe.mock.lastCall;
    listener(isConnected);
    await flushPromises();
  }
}
