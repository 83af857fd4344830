import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import CameraPreview from './CameraPreview';

const CAMERA_PERMISSION = Platform.select({
  android: PERMISSIONS.ANDROID.CAMERA,
  ios: PERMISSIONS.IOS.CAMERA,
});

const STATUSES_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.DENIED]: 'refused',
  [RESULTS.BLOCKED]: 'refused',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};

export const camera = {
  requestPermission: async () =>
    STATUSES_BY_RESULT[await request(CAMERA_PERMISSION)],
  hasPermission: async () =>
    (await check(CAMERA_PERMISSION)) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
  Preview: CameraPreview,
};
