import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createPhotoName } from '../../../device/photos/photoFormat';
import { compressPhoto } from './pickedFiles';
import { startCameraFeed } from './startCameraFeed';

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

const CameraPreview = ({ ref, style, onReady, onError }) => {
  const canvasRef = useRef(null);
  // hasFlash is true so that the screen shows its flash control, as on a phone.
  const reportReady = useEffectEvent(() => onReady({ hasFlash: true }));
  const reportFailure = useEffectEvent(error => onError(error));

  useEffect(() => {
    const feedPromise = startCameraFeed(canvasRef.current).then(
      stopFeed => {
        reportReady();
        return stopFeed;
      },
      error => {
        reportFailure(error);
      },
    );
    return () => {
      feedPromise.then(stopFeed => stopFeed?.());
    };
  }, []);

  useImperativeHandle(ref, () => ({
    capturePhoto: () => compressPhoto(canvasRef.current, createPhotoName()),
  }));

  return (
    <View style={style}>
      <canvas ref={canvasRef} style={CANVAS_STYLE} />
    </View>
  );
};

export default CameraPreview;
