import EmptyState from '../../../Control/EmptyState';
import ScrollBody from '../../../Control/ScrollBody';
import { useServices } from '../../../Hooks/useServices';

const CameraUnavailable = ({ isRefused }) => {
  const { camera } = useServices();

  return (
    <ScrollBody footerHeight={0}>
      {isRefused ? (
        <EmptyState
          icon="camera-off-outline"
          title="Camera access is off"
          message="Allow Kelpie to use the camera in your phone’s settings, or attach a photo or file that you already have."
          action={{ title: 'Open settings', onPress: camera.openSettings }}
        />
      ) : (
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title="The camera isn’t available"
          message="Close any other app that is using it and try again, or attach a photo or file that you already have."
        />
      )}
    </ScrollBody>
  );
};

export default CameraUnavailable;
