import { addListener } from '@reduxjs/toolkit';
import { selectIsSessionReady } from '../Redux/selectors';
import { startUploadCleanup } from './Files/uploads';
import { startOutboxAlerts } from './Outbox/outboxAlerts';
import { startPush } from './Push/startPush';
import { startDraftUploads } from './Reply/drafts';
import { restoreSession } from './Session/sessionLifecycle';
import { startSyncScheduler } from './Sync/syncScheduler';

// What runs for as long as someone is signed in. Each returns its stop function.
const SESSION_TASKS = [
  startOutboxAlerts,
  startUploadCleanup,
  startSyncScheduler,
  startPush,
  startDraftUploads,
];

/** Restores the last sign-in and runs the session tasks. Returns a function that stops them. */
export const startApp = () => (dispatch, getState) => {
  let stopCallbacks = [];

  function stopTasks() {
    stopCallbacks.forEach(stop => stop());
    stopCallbacks = [];
  }

  const removeListener = dispatch(
    addListener({
      predicate: (_action, state, previousState) =>
        selectIsSessionReady(state) !== selectIsSessionReady(previousState),
      effect() {
        stopTasks();
        if (selectIsSessionReady(getState())) {
          stopCallbacks = SESSION_TASKS.map(startTask => dispatch(startTask()));
        }
      },
    }),
  );
  dispatch(restoreSession());

  return () => {
    removeListener();
    stopTasks();
  };
};
