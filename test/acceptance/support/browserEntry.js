import { renderApp } from '../../../dev/browser/renderApp';
import { createBrowserServices } from '../../../dev/browser/standIns/createBrowserServices';
import { createRecordStorage } from '../../../src/Core/recordStorage';
import { DEVICE_PREFIX } from '../../../src/Core/storageKeys';

/** Stores what a completed sign-in leaves on a phone. */
async function storeSignIn(services, { user, refreshToken }) {
  await services.keychain.setRefreshToken(refreshToken);
  await createRecordStorage(services.storage).writeRecords([
    [`${DEVICE_PREFIX}user`, user],
  ]);
}

async function startApp() {
  const services = createBrowserServices();
  Object.assign(services.config, await window.getConfigOverrides());
  const signIn = await window.takeInitialSignIn();
  if (signIn) {
    await storeSignIn(services, signIn);
  }
  renderApp(services);
}

startApp();
