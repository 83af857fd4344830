import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPhotoName } from '../../../device/photos/photoFormat';
import { closeStream, openCameraStream } from './cameraStream';
import { compressPhoto } from './pickedFiles';

const CameraPreview = ({ ref, style, onReady, onError }) => {
  const videoRef = useRef(null);
  const reportError = useEffectEvent(error => onError(error));

  useEffect(() => {
    const video = videoRef.current;
    const attaching = openCameraStream().then(
      stream => {
        video.srcObject = stream;
      },
      error => reportError(error),
    );
    return () => {
      attaching.then(() => closeStream(video.srcObject));
    };
  }, []);

  useImperativeHandle(ref, () => ({
    capturePhoto: () => compressPhoto(videoRef.current, createPhotoName()),
  }));

  // hasFlash is true so that the screen shows its flash control, as on a phone.
  return (
    <View style={style}>
      <video
        ref={videoRef}
        style={styles.video}
        autoPlay
        muted
        playsInline
        onLoadedData={() => onReady({ hasFlash: true })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  video: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'contain',
  },
});

export default CameraPreview;
