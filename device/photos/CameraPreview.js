import { useEffect, useImperativeHandle, useState } from 'react';
import { AppState } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { compressImage } from './compressPhoto';
import { createPhotoName } from './photoFormat';

const CameraPreview = ({ ref, flashMode, style, onReady, onError }) => {
  const [isForeground, setIsForeground] = useState(true);
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const photo = await photoOutput.capturePhoto(
        { flashMode: device.hasFlash ? flashMode : 'off' },
        {},
      );
      try {
        // toImageAsync applies the sensor's rotation.
        return await compressImage(
          await photo.toImageAsync(),
          createPhotoName(),
        );
      } finally {
        photo.dispose();
      }
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={style}
      device={device}
      outputs={[photoOutput]}
      isActive={isForeground}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => onReady({ hasFlash: device.hasFlash })}
      onError={onError}
    />
  );
};

export default CameraPreview;
