import { drawTestScene } from './drawTestScene';

const startWebcamFeed = async canvas => {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 2592 } },
  });
  const video = document.createElement('video');
  Object.assign(video, { srcObject: stream, muted: true });
  await video.play();
  Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });

  let frameRequestId;
  const drawFrame = () => {
    canvas.getContext('2d').drawImage(video, 0, 0);
    frameRequestId = requestAnimationFrame(drawFrame);
  };
  drawFrame();

  return () => {
    cancelAnimationFrame(frameRequestId);
    stream.getTracks().forEach(track => track.stop());
  };
};

/**
 * Draws the webcam on `canvas`, or the test scene if there is no webcam.
 * Resolves to a function that stops the feed.
 */
export const startCameraFeed = async canvas => {
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (devices.some(device => device.kind === 'videoinput')) {
    return startWebcamFeed(canvas);
  }
  drawTestScene(canvas);
  return () => {};
};
