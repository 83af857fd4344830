import { showInfoToast } from '../../../src/Utils/toast';
import CameraPreview from './CameraPreview';
import { startCameraFeed } from './startCameraFeed';

const requestPermission = async () => {
  try {
    const stopFeed = await startCameraFeed(document.createElement('canvas'));
    stopFeed();
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'refused' : 'unavailable';
  }
};

export const camera = {
  requestPermission,
  hasPermission: async () => (await requestPermission()) === 'granted',
  // A page cannot open the browser's settings.
  openSettings: async () =>
    showInfoToast('Allow the camera in this site’s browser settings'),
  Preview: CameraPreview,
};
