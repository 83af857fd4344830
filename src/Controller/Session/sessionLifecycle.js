import { Mutex } from 'async-mutex';
import { createClient } from '../../API/createClient';
import { createSignedInClient } from '../../API/createSignedInClient';
import { serverApi } from '../../API/serverApi';
import {
  CACHE_PREFIX,
  DEVICE_PREFIX,
  getUserPrefixes,
} from '../../Core/storageKeys';
import { deviceSettingsChanged } from '../../Redux/deviceSlice';
import { recordSlices } from '../../Redux/recordSlices';
import { selectIsOnline, selectServerUrl } from '../../Redux/selectors';
import { sessionClosed, sessionOpened } from '../../Redux/sessionActions';
import { startFailed } from '../../Redux/sessionSlice';
import { reachabilityChanged } from '../../Redux/syncSlice';
import { loadDeviceSettings } from '../deviceSettings';
import { clearFileCache } from '../Files/fileCache';

/** Returns a client without credentials, for `serverUrl` or else the stored address. */
export const createServerClient =
  serverUrl =>
  (dispatch, getState, { services }) =>
    createClient({
      serverUrl: serverUrl ?? selectServerUrl(getState()),
      httpAdapter: services.httpAdapter,
      onReachability(isReachable) {
        if (isReachable !== selectIsOnline(getState())) {
          dispatch(reachabilityChanged(isReachable));
        }
      },
    });

async function clearCache(storage, keptPrefix) {
  const keys = await storage.listKeys(CACHE_PREFIX);
  await storage.removeRecords(
    keys.filter(key => !keptPrefix || !key.startsWith(keptPrefix)),
  );
}

export function removeStoredUser(storage) {
  return storage.removeRecords([`${DEVICE_PREFIX}user`]);
}

// Each step runs even if another fails, and a signed-out start repeats them all.
function eraseSignIn({ storage, services }) {
  return Promise.allSettled([
    removeStoredUser(storage),
    services.keychain.clearRefreshToken(),
    clearCache(storage),
    clearFileCache(services.files),
  ]);
}

/** Ends the sign-in on this phone and clears the cache. Unsent work stays in storage. */
export const closeSession =
  ({ wasExpired }) =>
  async (dispatch, _getState, runtime) => {
    const { session } = runtime;
    if (!session?.isOpen) {
      return;
    }
    session.isOpen = false;
    session.client.close();

    await eraseSignIn(runtime);
    dispatch(sessionClosed({ wasExpired }));
    dispatch(deviceSettingsChanged({ user: null }));
    dispatch(serverApi.util.resetApiState());
  };

/** Loads the stored records of `user`. It makes no request, so it works offline. */
export const openSession =
  (user, accessToken, temporaryPassword = null) =>
  async (dispatch, _getState, runtime) => {
    const { storage, services } = runtime;
    const prefixes = getUserPrefixes(user.id);

    await clearCache(storage, prefixes.cache);
    const records = await storage.readRecordGroups(
      recordSlices.map(({ name }) => [name, prefixes[name]]),
    );
    const sequences = Object.values(records.outbox).map(item => item.sequence);

    runtime.session = {
      isOpen: true,
      storage,
      services,
      prefixes,
      temporaryPassword,
      lastSequence: Math.max(0, ...sequences),
      deferredWrites: new Map(),
      client: createSignedInClient(dispatch(createServerClient()), {
        accessToken,
        keychain: services.keychain,
        onExpired: () => dispatch(closeSession({ wasExpired: true })),
      }),
      // Held by sends and syncs, so an old response never overwrites a newer one.
      syncLock: new Mutex(),
      uploadLock: new Mutex(),
      queueLock: new Mutex(),
      storageLock: new Mutex(),
      // Held between copying a file and queueing it, when it would look orphaned.
      fileLock: new Mutex(),
      downloads: {},
      timerLock: new Mutex(),
    };
    dispatch(sessionOpened(records));
  };

/** Restores the installation's settings and its sign-in, if it has one. */
export const restoreSession = () => async (dispatch, getState, runtime) => {
  try {
    await dispatch(loadDeviceSettings());
    const { user } = getState().device;
    if (user) {
      await dispatch(openSession(user));
    } else {
      await eraseSignIn(runtime);
      dispatch(sessionClosed({ wasExpired: false }));
    }
  } catch (error) {
    console.error('Failed to read the stored session', error);
    dispatch(startFailed());
  }
};
