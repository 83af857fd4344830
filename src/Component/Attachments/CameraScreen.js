import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '../../Control/Screen';
import Spinner from '../../Control/Spinner';
import { useCloseScreen } from '../../Hooks/useCloseScreen';
import { useDiscardGuard } from '../../Hooks/useDiscardGuard';
import { useServices } from '../../Hooks/useServices';
import { useTicket } from '../../Hooks/useTicket';
import { formatCount } from '@kelpie/rules/formatCount';
import { formatTicketNumber } from '../../Utils/formatTicketNumber';
import PhotoBackdrop from './Control/PhotoBackdrop';
import CameraUnavailable from './Page/CameraUnavailable';
import CaptureControls from './Page/CaptureControls';
import PhotoReview from './Page/PhotoReview';
import PickerButtons from './Page/PickerButtons';
import ReviewControls from './Page/ReviewControls';
import { useAttachFiles } from './useAttachFiles';
import { useCameraPermission } from './useCameraPermission';

const CameraScreen = ({ route }) => {
  const { ticketId } = route.params;
  const ticket = useTicket(ticketId);
  const { camera } = useServices();
  const closeScreen = useCloseScreen();
  const permission = useCameraPermission();
  const { attachPhotos } = useAttachFiles(ticketId);
  const previewRef = useRef(null);
  const [preview, setPreview] = useState({ status: 'starting' });
  const [flashMode, setFlashMode] = useState('auto');
  const [photos, setPhotos] = useState([]);
  const [reviewedPhoto, setReviewedPhoto] = useState(null);
  const allowLeaving = useDiscardGuard(photos.length > 0, {
    title: `Discard ${formatCount(photos.length, 'photo')}?`,
    message: 'Photos are saved only when you attach them.',
    cancelLabel: 'Keep',
  });
  const canUseCamera = permission === 'granted' && preview.status !== 'failed';
  const isUnavailable = permission !== null && !canUseCamera;

  const reviewLastPhoto = nextPhotos => {
    setPhotos(nextPhotos);
    setReviewedPhoto(nextPhotos.at(-1));
  };

  const capturePhoto = async () => {
    try {
      reviewLastPhoto([...photos, await previewRef.current.capturePhoto()]);
    } catch (cause) {
      throw new Error(
        'The photo couldn’t be taken. Check that the phone has free space and try again',
        { cause },
      );
    }
  };

  const retakePhoto = () => {
    setPhotos(photos.filter(photo => photo !== reviewedPhoto));
    setReviewedPhoto(null);
  };

  const submitPhotos = async () => {
    const refusedPhotos = await attachPhotos(photos);
    if (refusedPhotos.length > 0) {
      reviewLastPhoto(refusedPhotos);
    } else {
      allowLeaving();
      closeScreen();
    }
  };

  const renderFooter = () => {
    if (reviewedPhoto) {
      return (
        <ReviewControls
          photoCount={photos.length}
          onRetake={retakePhoto}
          onAddAnother={() => setReviewedPhoto(null)}
          onSubmit={submitPhotos}
        />
      );
    }
    if (isUnavailable && photos.length === 0) {
      return <PickerButtons ticketId={ticketId} onAttached={closeScreen} />;
    }
    return (
      <CaptureControls
        isReady={preview.status === 'ready'}
        flashMode={preview.hasFlash ? flashMode : null}
        photoCount={photos.length}
        onFlashModeChange={setFlashMode}
        onCapture={capturePhoto}
        onReview={() => reviewLastPhoto(photos)}
      />
    );
  };

  return (
    <Screen
      title={reviewedPhoto ? 'Check photo' : 'Take photo'}
      subtitle={ticket && formatTicketNumber(ticket.number)}
      leading="close"
      isScrollable={false}
      footer={renderFooter()}
    >
      {isUnavailable ? (
        <CameraUnavailable isRefused={permission === 'refused'} />
      ) : (
        <PhotoBackdrop>
          {canUseCamera && (
            <camera.Preview
              ref={previewRef}
              flashMode={flashMode}
              style={StyleSheet.absoluteFill}
              onReady={({ hasFlash }) =>
                setPreview({ status: 'ready', hasFlash })
              }
              onError={() => setPreview({ status: 'failed' })}
            />
          )}
          {preview.status === 'starting' && (
            <Spinner label="Starting the camera" size="large" />
          )}
        </PhotoBackdrop>
      )}
      {/* The preview keeps running underneath, so the next photo needs no wait. */}
      {reviewedPhoto && (
        <View style={StyleSheet.absoluteFill}>
          <PhotoReview
            photos={photos}
            selectedPhoto={reviewedPhoto}
            onSelect={setReviewedPhoto}
          />
        </View>
      )}
    </Screen>
  );
};

export default CameraScreen;
