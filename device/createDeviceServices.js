import { getBrand, getModel } from 'react-native-device-info';
import { serverUrl } from '../app.json';
import { connectivity } from './connectivity';
import { createConfig } from './createConfig';
import DateTimePicker from './DateTimePicker';
import { documentPicker } from './files/documentPicker';
import { files } from './files/files';
import { keychain } from './keychain';
import { camera } from './photos/camera';
import { photoLibrary } from './photos/photoLibrary';
import RichEditor from './RichEditor';
import { notifier } from './push/notifier';
import { push } from './push/push';
import { storage } from './storage';

/** Returns the phone's implementations of src/Context/serviceInterfaces.js. */
export const createDeviceServices = () => ({
  config: createConfig({
    serverUrl,
    deviceName: `${getBrand()} ${getModel()}`,
  }),
  httpAdapter: 'xhr',
  storage,
  keychain,
  connectivity,
  push,
  notifier,
  files,
  camera,
  photoLibrary,
  documentPicker,
  DateTimePicker,
  RichEditor,
});
