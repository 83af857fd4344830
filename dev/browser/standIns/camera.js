import CameraPreview from './CameraPreview';
import { startCameraFeed } from './startCameraFeed';

export const camera = {
  requestPermission: async () => {
    try {
      const stopFeed = await startCameraFeed(document.createElement('canvas'));
      stopFeed();
      return 'granted';
    } catch (error) {
      return error.name === 'NotAllowedError' ? 'blocked' : 'unavailable';
    }
  },
  Preview: CameraPreview,
};
