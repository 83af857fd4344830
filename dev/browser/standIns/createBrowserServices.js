import { connectivity } from '../../../device/connectivity';
import { storage } from '../../../device/storage';
import { camera } from './camera';
import DateTimePicker from './DateTimePicker';
import { files } from './files';
import { keychain } from './keychain';
import { notifier } from './notifier';
import { documentPicker, photoLibrary } from './pickers';
import { push } from './push';
import RichEditor from './RichEditor';

/** Returns the browser's implementations of src/Context/serviceInterfaces.js. */
export const createBrowserServices = () => ({
  config: { serverUrl: window.location.origin, deviceName: 'Web browser' },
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
