import CameraPreview from './CameraPreview';
import { closeStream, openCameraStream } from './cameraStream';

export const camera = {
  requestPermission: async () => {
    try {
      closeStream(await openCameraStream());
      return 'granted';
    } catch (error) {
      return error.name === 'NotAllowedError' ? 'blocked' : 'unavailable';
    }
  },
  Preview: CameraPreview,
};
