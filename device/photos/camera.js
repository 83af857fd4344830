import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';
import CameraPreview from './CameraPreview';

const CAMERA_PERMISSION = Platform.select({
  android: PERMISSIONS.ANDROID.CAMERA,
  ios: PERMISSIONS.IOS.CAMERA,
});

export const camera = {
  requestPermission: () => request(CAMERA_PERMISSION),
  Preview: CameraPreview,
};
