import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../Hooks/useServices';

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
    const subscription = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await camera.hasPermission())) {
        setStatus('granted');
      }
    });
    return () => subscription.remove();
  }, [camera, status]);

  return status;
};
