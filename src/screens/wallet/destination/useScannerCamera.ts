import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { CameraPermission } from '../../../services/device/photoTypes';

/** Asks for the camera when the scanner opens. */
export function useScannerCamera() {
  const { camera, appState } = useServices();
  const [state, setState] = useState<
    CameraPermission | 'requesting' | 'unavailable'
  >('requesting');
  const [activity, setActivity] = useState(() => appState.getAppState());

  useEffect(() => appState.watchAppState(setActivity), [appState]);
  useEffect(() => {
    void camera.requestPermission().then(setState);
  }, [camera]);

  return {
    state,
    isAppActive: activity === 'active',
    markUnavailable: () => setState('unavailable'),
  };
}
