import { addListener } from '@reduxjs/toolkit';
import { selectWaitingItems } from '../../Redux/outboxSelectors';
import { selectIsOnline, selectServerUrl } from '../../Redux/selectors';
import {
  reachabilityChanged,
  syncFinished,
  syncRequested,
} from '../../Redux/syncSlice';
import { subscribeToForeground } from '../../Utils/subscribeToForeground';
import { synchronizeAndUpload } from './synchronize';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Syncs now, on reconnection, in the foreground and on request, and retries
 * with backoff while anything is unsent. Returns a function that stops it.
 */
export const startSyncScheduler =
  () =>
  (dispatch, getState, { services }) => {
    let retryTimer;
    let retryDelayMs = FIRST_RETRY_DELAY_MS;

    function runSync() {
      clearTimeout(retryTimer);
      dispatch(synchronizeAndUpload());
    }

    function scheduleRetry({ payload: errorMessage }) {
      clearTimeout(retryTimer);
      if (errorMessage || selectWaitingItems(getState()).length > 0) {
        retryTimer = setTimeout(runSync, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      } else {
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    }

    function handleConnectivity(isConnected) {
      if (isConnected !== selectIsOnline(getState())) {
        dispatch(reachabilityChanged(isConnected));
      }
    }

    // The phone can have signal while the server is down, so going offline starts the retries.
    function handleReachability({ payload: isOnline }) {
      if (isOnline) {
        runSync();
      } else {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(runSync, retryDelayMs);
      }
    }

    const listen = (actionCreator, effect) =>
      dispatch(addListener({ actionCreator, effect }));
    const stopCallbacks = [
      listen(syncRequested, runSync),
      listen(syncFinished, scheduleRetry),
      listen(reachabilityChanged, handleReachability),
      services.connectivity.subscribe(
        `${selectServerUrl(getState())}/health`,
        handleConnectivity,
      ),
      subscribeToForeground(runSync),
      () => clearTimeout(retryTimer),
    ];

    runSync();
    return () => stopCallbacks.forEach(stop => stop());
  };
