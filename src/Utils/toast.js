import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = { success: 3000, info: 4000, error: 6000 };

let lastToast;

const showToast = (type, message, detail) => {
  lastToast = {
    type,
    text1: message,
    text2: detail,
    visibilityTime: DURATION_MS[type],
  };
  Toast.show(lastToast);
  AccessibilityInfo.announceForAccessibility(message);
};

export const showSuccessToast = (message, detail) =>
  showToast('success', message, detail);

export const showErrorToast = (message, detail) =>
  showToast('error', message, detail);

export const showInfoToast = (message, detail) =>
  showToast('info', message, detail);

/** For a toast whose host unmounted while it was visible. */
export const repeatLastToast = () => Toast.show(lastToast);
