import { useState } from 'react';
import { useServices } from '../../../hooks/useServices';

type CameraProblem = 'denied' | 'unavailable';

/** Opens the camera, or calls `openGallery` when it cannot be used. */
export function useCameraAccess(openGallery: () => void) {
  const { camera } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [problem, setProblem] = useState<CameraProblem>();

  function fallBackToGallery(cause: CameraProblem) {
    setIsOpen(false);
    setProblem(cause);
    openGallery();
  }

  async function openCamera() {
    if ((await camera.requestPermission()) === 'granted') {
      setProblem(undefined);
      setIsOpen(true);
    } else {
      fallBackToGallery('denied');
    }
  }

  return {
    isOpen,
    problem,
    openCamera,
    closeCamera: () => setIsOpen(false),
    reportUnavailable: () => fallBackToGallery('unavailable'),
  };
}
