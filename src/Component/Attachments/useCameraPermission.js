import { useEffect, useState } from 'react';
import { useServices } from '../../Hooks/useServices';
import { subscribeToForeground } from '../../Utils/subscribeToForeground';

/** Asks for the camera, and returns the permission's status, or null until it is answered. */
export const useCameraPermission = () => {
  const { camera } = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    camera.requestPermission().then(setStatus, () => setStatus('unavailable'));
  }, [camera]);

  // The user may come back from the phone's settings having allowed it.
  useEffect(() => {
    if (status !== 'refused') {
      return undefined;
    }
    return subscribeToForeground(async () => {
      if (await camera.hasPermission()) {
        setStatus('granted');
      }
    });
  }, [camera, status]);

  return status;
};
