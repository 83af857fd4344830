import { connectivity } from '../../../device/connectivity';
import { storage } from '../../../device/storage';
import { camera } from './camera';
import DateTimePicker from './DateTimePicker';
import { files } from './files';
import { keychain } from './keychain';
import { documentPicker, photoLibrary } from './pickers';
import RichEditor from './RichEditor';

/** Returns the browser's implementations of src/Context/serviceInterfaces.js. */
export const createBrowserServices = () => ({
  config: { serverUrl: window.location.origin, deviceName: 'Web browser' },
  httpAdapter: 'xhr',
  storage,
  keychain,
  connectivity,
  files,
  camera,
  photoLibrary,
  documentPicker,
  DateTimePicker,
  RichEditor,
});
