import { drawTestScene } from './drawTestScene';

/** Opens the webcam, or a stream of the test scene if there is no webcam. */
export const openCameraStream = async () => {
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (devices.some(device => device.kind === 'videoinput')) {
    return navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: { ideal: 2592 } },
    });
  }
  const canvas = document.createElement('canvas');
  drawTestScene(canvas);
  return canvas.captureStream();
};

export const closeStream = stream =>
  stream?.getTracks().forEach(track => track.stop());
