import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { itemRefused, storageStateChanged } from '../../Redux/syncSlice';
import { showErrorToast } from '../../Utils/toast';

function showAlert(action) {
  if (itemRefused.match(action)) {
    showErrorToast(action.payload.message);
  } else if (action.payload) {
    showErrorToast(
      'This phone’s storage is full. Free up some space to keep working offline',
    );
  }
}

/** Tells the user of failures in the background. Returns a function that stops it. */
export function startOutboxAlerts() {
  return addListener({
    matcher: isAnyOf(itemRefused, storageStateChanged),
    effect: showAlert,
  });
}
